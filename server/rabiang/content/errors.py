from enum import StrEnum


class ContentErrorCode(StrEnum):
    LESSON_UNAVAILABLE = "lesson_unavailable"
    UNKNOWN_STANDARD = "unknown_standard"
    LESSON_BODY_REQUIRED = "lesson_body_required"
    LESSON_VIDEO_REQUIRED = "lesson_video_required"
    LESSON_VIDEO_UNPLAYABLE = "lesson_video_unplayable"
    LESSON_COVER_NOT_IMAGE = "lesson_cover_not_image"
    LESSON_QUESTIONS_REQUIRED = "lesson_questions_required"
    LESSON_TIME_LIMIT_REQUIRED = "lesson_time_limit_required"
    LESSON_EDITED_ELSEWHERE = "lesson_edited_elsewhere"
    LESSON_WAS_PUBLISHED = "lesson_was_published"
