"""Past exams of the lesson catalogue: their questions, and practice attempts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rabiang.content.access import build_readable_filter, get_editable_item
from rabiang.content.models import ContentItem, ContentKind, ContentStatus
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.attempts import (
    build_attempt_summary,
    build_sitting,
    find_resumable_attempt,
    insert_attempt,
    list_own_attempts,
)
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ExamPaper, ExamVersion
from rabiang.exams.papers import (
    build_empty_paper,
    build_paper_detail,
    get_complete_version,
    store_questions,
)
from rabiang.exams.schemas.attempts import ExamSitting, PastExamDetail
from rabiang.exams.schemas.papers import ExamPaperDetail, ExamQuestionsSave
from rabiang.organisations.caller import Caller

DEFAULT_MINUTES_PER_QUESTION = 2


def get_duration_minutes(item: ContentItem) -> int:
    return item.duration_min or DEFAULT_MINUTES_PER_QUESTION * item.question_count


async def get_past_exam(
    uow: UnitOfWork, caller: Caller, item_id: UUID
) -> tuple[ContentItem, UUID | None]:
    """Return the item and the id of its current version, which is None while it is incomplete."""
    result = await uow.session.execute(
        select(ContentItem, ExamPaper.version_id)
        .outerjoin(ExamPaper, ExamPaper.content_item_id == ContentItem.id)
        .where(
            ContentItem.id == item_id,
            ContentItem.kind == ContentKind.PAST_EXAM,
            build_readable_filter(caller),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"item_id={item_id} not found")
    return row.ContentItem, row.version_id


async def get_past_exam_detail(uow: UnitOfWork, caller: Caller, item_id: UUID) -> PastExamDetail:
    item, _ = await get_past_exam(uow, caller, item_id)
    attempts = await list_own_attempts(uow, caller, item.id)
    return PastExamDetail(
        own_attempts=[build_attempt_summary(attempt, is_released=True) for attempt in attempts],
    )


async def start_practice_attempt(
    uow: UnitOfWork, caller: Caller, item_id: UUID, attempt_id: UUID
) -> ExamSitting:
    item, version_id = await get_past_exam(uow, caller, item_id)
    attempts = await list_own_attempts(uow, caller, item.id)
    attempt = find_resumable_attempt(attempts, attempt_id)
    if attempt is None:
        version = await get_complete_version(uow, version_id)
        attempt = await insert_attempt(
            uow,
            caller,
            version,
            {"content_item_id": item.id},
            attempt_id=attempt_id,
            number=len(attempts) + 1,
            deadline_at=uow.now + timedelta(minutes=get_duration_minutes(item)),
        )
    version = await uow.session.get_one(ExamVersion, attempt.version_id)
    return build_sitting(uow, caller, attempt, version, item.title)


async def lock_editable_paper(
    uow: UnitOfWork, caller: Caller, item_id: UUID
) -> tuple[ContentItem, ExamPaper]:
    """The item's lock also keeps it from being published while its questions change."""
    item = await get_editable_item(uow, caller, item_id, lock=True)
    if item.kind is not ContentKind.PAST_EXAM:
        raise NotFoundError(f"item_id={item_id} has kind={item.kind}")
    paper = await uow.session.scalar(select(ExamPaper).where(ExamPaper.content_item_id == item.id))
    if paper is None:
        paper = ExamPaper(content_item_id=item.id, **build_empty_paper(caller, item.title, uow.now))
        uow.session.add(paper)
    paper.title = item.title
    return item, paper


async def get_questions(uow: UnitOfWork, caller: Caller, item_id: UUID) -> ExamPaperDetail:
    _, paper = await lock_editable_paper(uow, caller, item_id)
    return build_paper_detail(caller, paper)


async def save_questions(
    uow: UnitOfWork, caller: Caller, item_id: UUID, request: ExamQuestionsSave
) -> ExamPaperDetail:
    item, paper = await lock_editable_paper(uow, caller, item_id)
    await store_questions(uow, caller, paper, request)
    if paper.version_id is None and item.status is ContentStatus.PUBLISHED:
        raise ConflictError(
            ExamErrorCode.EXAM_PUBLISHED_INCOMPLETE,
            f"item_id={item_id} is published, so its questions must be complete",
        )
    item.question_count = len(paper.questions) if paper.version_id else 0
    return build_paper_detail(caller, paper)
