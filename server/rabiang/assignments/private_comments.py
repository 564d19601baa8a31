from typing import ClassVar
from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.assignments.access import get_visible_assignment, lock_submission, require_posted
from rabiang.assignments.models import Assignment, PrivateComment, Submission
from rabiang.assignments.notices import Notice, send_notice
from rabiang.classes.access import ClassAccess
from rabiang.classes.comments import build_class_comment, can_delete_comment
from rabiang.classes.models import ClassRole
from rabiang.classes.roster import list_member_ids, require_class_student
from rabiang.classes.schemas import ClassComment, ClassCommentCreate
from rabiang.core.errors import NotFoundError
from rabiang.core.events import ServerEvent, get_member_room
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS


class PrivateCommentsChanged(ServerEvent):
    event_name: ClassVar[str] = "assignment:commentsChanged"

    assignment_id: UUID
    student_id: UUID


def emit_thread_change(
    uow: UnitOfWork, caller: Caller, submission: Submission, teacher_ids: list[UUID]
) -> None:
    event = PrivateCommentsChanged(
        assignment_id=submission.assignment_id, student_id=submission.student_id
    )
    user_ids = [submission.student_id, *teacher_ids]
    uow.emit_event(event, (get_member_room(caller.org_id, user_id) for user_id in user_ids))


async def get_thread_access(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, student_id: UUID, *, lock: bool = False
) -> tuple[Assignment, ClassAccess]:
    assignment, access = await get_visible_assignment(uow, caller, assignment_id, lock=lock)
    if not access.is_teacher and student_id != caller.user_id:
        raise NotFoundError(f"the thread of student_id={student_id} is not the caller's")
    return assignment, access


async def list_private_comments(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, student_id: UUID, query: PageQuery
) -> Page[ClassComment]:
    _, access = await get_thread_access(uow, caller, assignment_id, student_id)
    sort_key = [PrivateComment.created_at, PrivateComment.id]
    statement = (
        select(*sort_key, PrivateComment.text, *PERSON_COLUMNS)
        .join(User, User.id == PrivateComment.author_id)
        .join(Submission, Submission.id == PrivateComment.submission_id)
        .where(Submission.assignment_id == assignment_id, Submission.student_id == student_id)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key)
    comments = [build_class_comment(caller, access, row) for row in rows]
    return Page(items=comments, next_cursor=next_cursor)


async def create_private_comment(
    uow: UnitOfWork,
    caller: Caller,
    assignment_id: UUID,
    student_id: UUID,
    request: ClassCommentCreate,
) -> None:
    assignment, access = await get_thread_access(uow, caller, assignment_id, student_id, lock=True)
    school_class = access.school_class
    access.require_unarchived()
    require_posted(assignment)
    await require_class_student(uow, school_class, student_id)
    submission = await lock_submission(uow, assignment_id, student_id)
    if await uow.session.get(PrivateComment, request.id):
        return
    uow.session.add(
        PrivateComment(
            **dict(request),
            submission_id=submission.id,
            author_id=caller.user_id,
            created_at=uow.now,
        )
    )
    submission.has_open_question = not access.is_teacher
    teacher_ids = await list_member_ids(uow, school_class, ClassRole.TEACHER)
    emit_thread_change(uow, caller, submission, teacher_ids)
    subpath = f"/comments/{student_id}"
    if access.is_teacher:
        await send_notice(uow, Notice.REPLY, assignment, school_class, [student_id], subpath)
    else:
        await send_notice(uow, Notice.QUESTION, assignment, school_class, teacher_ids, subpath)


async def delete_private_comment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, student_id: UUID, comment_id: UUID
) -> None:
    _, access = await get_thread_access(uow, caller, assignment_id, student_id)
    access.require_unarchived()
    result = await uow.session.execute(
        select(PrivateComment, Submission)
        .join(Submission, Submission.id == PrivateComment.submission_id)
        .where(
            PrivateComment.id == comment_id,
            Submission.assignment_id == assignment_id,
            Submission.student_id == student_id,
        )
        .with_for_update()
    )
    row = result.one_or_none()
    if row is None or not can_delete_comment(caller, access, row.PrivateComment.author_id):
        raise NotFoundError(f"comment_id={comment_id} not found")
    comment, submission = row
    await uow.session.delete(comment)
    last_author_id = await uow.session.scalar(
        select(PrivateComment.author_id)
        .where(PrivateComment.submission_id == submission.id)
        .order_by(PrivateComment.created_at.desc(), PrivateComment.id.desc())
        .limit(1)
    )
    submission.has_open_question = last_author_id == student_id
    teacher_ids = await list_member_ids(uow, access.school_class, ClassRole.TEACHER)
    emit_thread_change(uow, caller, submission, teacher_ids)
