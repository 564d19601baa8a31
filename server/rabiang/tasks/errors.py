from enum import StrEnum


class TaskErrorCode(StrEnum):
    TASK_TRANSITION_INVALID = "task_transition_invalid"
    TASK_ACTION_NOT_ALLOWED = "task_action_not_allowed"
    TASK_TEXT_REQUIRED = "task_text_required"
    TASK_ASSIGNEE_LOCKED = "task_assignee_locked"
