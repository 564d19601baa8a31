"""Saving and reading editable papers."""

from datetime import datetime
from uuid import UUID, uuid4

from limits import RateLimitItemPerMinute
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.content.standards import find_standard
from rabiang.core.errors import ConflictError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_own_paper
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ChoiceLabelStyle, ExamPaper, ExamVersion
from rabiang.exams.rendering import (
    Rendering,
    find_source_image_ids,
    render_questions,
    sign_images,
    sign_paper_images,
)
from rabiang.exams.schemas.papers import (
    ExamPaperDetail,
    ExamPaperPreview,
    ExamPaperPreviewRequest,
    ExamPaperSave,
    ExamPaperSummary,
    ExamQuestionSource,
    ExamQuestionsSave,
)
from rabiang.exams.shuffling import count_movable_choices, find_linked_questions
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

PREVIEW_LIMIT = RateLimitItemPerMinute(120)


def build_paper_detail(caller: Caller, paper: ExamPaper) -> ExamPaperDetail:
    return ExamPaperDetail(
        title=paper.title,
        label_style=paper.label_style,
        questions=paper.questions,
        image_urls=[caller.build_file_url(image_id) for image_id in paper.image_ids],
        revision=paper.revision,
        is_complete=paper.version_id is not None,
    )


def build_empty_paper(caller: Caller, title: str, now: datetime) -> dict[str, object]:
    return {
        "org_id": caller.org_id,
        "owner_id": caller.user_id,
        "title": title,
        "label_style": ChoiceLabelStyle.THAI,
        "questions": [],
        "image_ids": [],
        "revision": 0,
        "updated_at": now,
    }


def build_version(
    questions: list[ExamQuestionSource], rendering: Rendering, now: datetime
) -> ExamVersion:
    linked_indexes = find_linked_questions([question.q for question in questions])
    standards = [find_standard(question.standard_code) for question in questions]
    return ExamVersion(
        id=uuid4(),
        rendered_paper_json=rendering.paper.model_dump_json(),
        has_images=bool(rendering.image_ids),
        rendered_explanations=[text.model_dump(mode="json") for text in rendering.explanations],
        answer_key=[question.answer_index for question in questions],
        choice_counts=[len(question.choices) for question in questions],
        movable_choice_counts=[count_movable_choices(question.choices) for question in questions],
        is_question_movable=[
            not question.passage and index not in linked_indexes
            for index, question in enumerate(questions)
        ],
        standard_codes=[standard.code if standard else "" for standard in standards],
        indicators=[question.indicator for question in questions],
        created_at=now,
    )


async def store_questions(
    uow: UnitOfWork, caller: Caller, paper: ExamPaper, request: ExamQuestionsSave
) -> None:
    """Store the questions of the locked `paper`, and a new version if all are complete."""
    questions = [question.model_dump(mode="json") for question in request.questions]
    if (questions, request.label_style) == (paper.questions, paper.label_style):
        return
    if request.revision != paper.revision:
        raise ConflictError(
            ExamErrorCode.EXAM_PAPER_CHANGED,
            f"revision={request.revision} is not the current revision={paper.revision}",
        )
    rendering = await render_questions(uow, caller, request, paper.image_ids)
    version_id = None
    if questions and not any(rendering.problems):
        version = build_version(request.questions, rendering, uow.now)
        uow.session.add(version)
        await uow.session.flush()
        version_id = version.id
    paper.version_id = version_id
    paper.questions = questions
    paper.label_style = request.label_style
    paper.image_ids = rendering.image_ids
    paper.revision += 1
    paper.updated_at = uow.now


async def save_own_paper(
    uow: UnitOfWork, caller: Caller, paper_id: UUID, request: ExamPaperSave
) -> ExamPaperDetail:
    caller.require_permission(Permission.TEACH)
    await uow.session.execute(
        insert(ExamPaper)
        .values(id=paper_id, **build_empty_paper(caller, request.title, uow.now))
        .on_conflict_do_nothing()
    )
    paper = await get_own_paper(uow, caller, paper_id)
    await uow.session.refresh(paper, with_for_update=True)
    await store_questions(uow, caller, paper, request)
    paper.title = request.title
    return build_paper_detail(caller, paper)


async def list_own_papers(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[ExamPaperSummary]:
    caller.require_permission(Permission.TEACH)
    statement = select(
        ExamPaper.id,
        ExamPaper.title,
        ExamPaper.updated_at,
        func.jsonb_array_length(ExamPaper.questions).label("question_count"),
        ExamPaper.version_id.is_not(None).label("is_complete"),
    ).where(
        ExamPaper.org_id == caller.org_id,
        ExamPaper.owner_id == caller.user_id,
        ExamPaper.content_item_id.is_(None),
    )
    sort_key = [ExamPaper.updated_at, ExamPaper.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    summaries = [ExamPaperSummary.model_validate(row) for row in rows]
    return Page(items=summaries, next_cursor=next_cursor)


async def preview_paper(
    uow: UnitOfWork, caller: Caller, request: ExamPaperPreviewRequest
) -> ExamPaperPreview:
    if not caller.has_permission(Permission.PUBLISH_CONTENT):
        caller.require_permission(Permission.TEACH)
    await consume_rate_limit(uow.runtime, PREVIEW_LIMIT, f"exam-preview:{caller.user_id}")
    granted_ids = [
        image_id
        for image_id in find_source_image_ids(request.questions)
        if caller.build_file_url(image_id) in request.image_urls
    ]
    rendering = await render_questions(uow, caller, request, granted_ids)
    return ExamPaperPreview(
        paper=sign_paper_images(caller, rendering.paper),
        explanations=[sign_images(caller, text) for text in rendering.explanations],
        problems=rendering.problems,
    )


async def get_complete_version(uow: UnitOfWork, version_id: UUID | None) -> ExamVersion:
    """`version_id` is a paper's current one."""
    if version_id is None:
        raise ConflictError(
            ExamErrorCode.EXAM_PAPER_INCOMPLETE, "the paper is empty or has an incomplete question"
        )
    return await uow.session.get_one(ExamVersion, version_id)
