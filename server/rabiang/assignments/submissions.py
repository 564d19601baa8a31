"""What a student does with their own work."""

from uuid import UUID

from rabiang.assignments.access import get_visible_assignment, lock_submission
from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Submission, SubmissionStatus, SubmissionVersion
from rabiang.assignments.schemas import StudentSubmission, SubmissionCreate
from rabiang.assignments.tracking import list_versions, load_student_submission
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import require_attachable_files
from rabiang.organisations.caller import Caller

SUBMITTABLE_STATUSES = (SubmissionStatus.UNSUBMITTED, SubmissionStatus.RETURNED)


def is_zero_for_missing_work(submission: Submission | StudentSubmission) -> bool:
    """Such a zero does not close the assignment: late work replaces it."""
    return submission.score == 0 and submission.first_submitted_at is None


async def lock_own_submission(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> tuple[Submission, SchoolClass]:
    _, access = await get_visible_assignment(uow, caller, assignment_id, lock=True)
    access.require_student()
    access.require_unarchived()
    return await lock_submission(uow, assignment_id, caller.user_id), access.school_class


def add_version(uow: UnitOfWork, submission: Submission, request: SubmissionCreate) -> None:
    if submission.status not in SUBMITTABLE_STATUSES and not is_zero_for_missing_work(submission):
        raise ConflictError(
            AssignmentErrorCode.ALREADY_SUBMITTED, f"the submission has status={submission.status}"
        )
    submission.status = SubmissionStatus.SUBMITTED
    submission.revision += 1
    submission.score, submission.comment, submission.decided_by = None, "", None
    submission.first_submitted_at = submission.first_submitted_at or uow.now
    uow.session.add(
        SubmissionVersion(
            **dict(request),
            submission_id=submission.id,
            revision=submission.revision,
            submitted_at=uow.now,
        )
    )


async def submit_work(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, request: SubmissionCreate
) -> StudentSubmission:
    submission, school_class = await lock_own_submission(uow, caller, assignment_id)
    if not request.text and not request.file_ids:
        raise InvalidInputError(
            AssignmentErrorCode.SUBMISSION_EMPTY, "text and file_ids are empty", field="text"
        )
    await require_attachable_files(uow, caller, request.file_ids)
    # A retry with changed content is not a repeat: reporting success would drop the change.
    is_repeat = any(
        (version.id, version.text, version.file_ids) == (request.id, request.text, request.file_ids)
        for version in await list_versions(uow, submission.id)
    )
    if not is_repeat:
        add_version(uow, submission, request)
    return await load_student_submission(uow, caller, school_class, assignment_id, caller.user_id)


async def withdraw_work(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, version_id: UUID
) -> None:
    """Undo the newest version. Work that had been returned is then returned again."""
    submission, _ = await lock_own_submission(uow, caller, assignment_id)
    versions = await list_versions(uow, submission.id)
    if any(version.id == version_id and version.is_withdrawn for version in versions):
        return
    standing_versions = [version for version in versions if not version.is_withdrawn]
    if submission.status is not SubmissionStatus.SUBMITTED or standing_versions[0].id != version_id:
        raise ConflictError(
            AssignmentErrorCode.SUBMISSION_NOT_WITHDRAWABLE,
            f"version_id={version_id} is not waiting for a grade",
        )
    newest_version, *earlier_versions = standing_versions
    newest_version.is_withdrawn = True
    submission.revision += 1
    if earlier_versions:
        submission.status = SubmissionStatus.RETURNED
        submission.comment = earlier_versions[0].return_comment
    else:
        submission.status = SubmissionStatus.UNSUBMITTED
        submission.first_submitted_at = None
