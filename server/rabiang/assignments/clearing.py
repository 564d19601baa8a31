"""The state that work goes back to when its score or excusal is cleared."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from rabiang.assignments.models import Submission, SubmissionStatus, SubmissionVersion
from rabiang.assignments.status import SETTLED_STATUSES
from rabiang.core.unit_of_work import UnitOfWork


async def load_return_comments(
    uow: UnitOfWork, submission_ids: Collection[UUID]
) -> dict[UUID, str]:
    """By submission id, for those whose newest version that is not withdrawn was returned."""
    if not submission_ids:
        return {}
    rows = await uow.session.execute(
        select(SubmissionVersion.submission_id, SubmissionVersion.return_comment)
        .where(SubmissionVersion.submission_id.in_(submission_ids), ~SubmissionVersion.is_withdrawn)
        .ext(distinct_on(SubmissionVersion.submission_id))
        .order_by(SubmissionVersion.submission_id, SubmissionVersion.revision.desc())
    )
    return {submission_id: comment for submission_id, comment in rows if comment}


def get_ungraded_status(submission: Submission, returned_ids: Collection[UUID]) -> SubmissionStatus:
    """`returned_ids` are the keys from `load_return_comments`."""
    if submission.status not in SETTLED_STATUSES:
        return submission.status
    if submission.id in returned_ids:
        return SubmissionStatus.RETURNED
    has_work = submission.first_submitted_at is not None
    return SubmissionStatus.SUBMITTED if has_work else SubmissionStatus.UNSUBMITTED
