from enum import StrEnum


class ReportErrorCode(StrEnum):
    ASSESSMENT_CHANGED = "report_assessment_changed"
