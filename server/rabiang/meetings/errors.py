from enum import StrEnum


class MeetingErrorCode(StrEnum):
    MEETING_ENDED = "meeting_ended"
    MEETING_NOT_STARTED = "meeting_not_started"
    MEETING_ALREADY_STARTED = "meeting_already_started"
    MEETING_START_PASSED = "meeting_start_passed"
    MEETING_FULL = "meeting_full"
    MEETING_HOST_ONLY = "meeting_host_only"
    MEETING_NOT_JOINED = "meeting_not_joined"
    CALL_FAILED = "call_failed"
    MEDIA_UNAVAILABLE = "media_unavailable"
    PRESENTER_REQUIRED = "presenter_required"
    SCREEN_ALREADY_SHARED = "screen_already_shared"
