from enum import StrEnum


class CheckInErrorCode(StrEnum):
    OUTSIDE_ALLOWED_AREA = "outside_allowed_area"
    LOCATION_INACCURATE = "location_inaccurate"
    ALREADY_CHECKED_IN = "already_checked_in"
    CORRECTION_UNAVAILABLE = "correction_unavailable"
    CORRECTION_END_OUT_OF_RANGE = "correction_end_out_of_range"
    CORRECTION_ALREADY_DECIDED = "correction_already_decided"
