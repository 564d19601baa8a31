from enum import StrEnum


class DiscoverErrorCode(StrEnum):
    CANNOT_FOLLOW_SELF = "cannot_follow_self"
    POST_NOT_DELETABLE = "post_not_deletable"
    STUDENT_POSTS_DISABLED = "student_posts_disabled"
    THREAD_EMPTY = "thread_empty"
    THREAD_IMAGE_INVALID = "thread_image_invalid"
