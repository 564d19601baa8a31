from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.search import build_pattern_filter, build_search_pages, prepare_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person, load_people
from rabiang.organisations.schemas import Person
from rabiang.tasks.access import build_visible_task_filter, can_manage_task, get_visible_task
from rabiang.tasks.models import (
    UNSUBMITTED_STATUSES,
    Task,
    TaskEvent,
    TaskEventKind,
    TaskPriority,
    TaskStatus,
)
from rabiang.tasks.schemas import TaskDetail, TaskEventDetail, TaskQuery, TaskScope, TaskSummary
from rabiang.tasks.workflow import list_allowed_actions

SUMMARY_COLUMNS = (
    Task.id,
    Task.title,
    Task.priority,
    Task.status,
    Task.due_at,
    Task.remind_at,
    Task.assignee_id,
    Task.creator_id,
    Task.needs_assignee,
    Task.source_name,
)
SORT_KEY = (Task.group_rank, Task.time_rank, Task.priority_rank, Task.id)


def get_local_reminder_time(uow: UnitOfWork, task: Task | AnyRow) -> datetime | None:
    """None when the server's push reaches a closed app, which would then show both reminders."""
    if uow.runtime.adapters.push_sender.reaches_closed_app:
        return None
    return task.remind_at if task.status in UNSUBMITTED_STATUSES else None


def build_task_summary(uow: UnitOfWork, task: Task | AnyRow, assignee: Person) -> TaskSummary:
    return TaskSummary(
        id=task.id,
        title=task.title,
        priority=task.priority,
        status=task.status,
        due_at=task.due_at,
        remind_at=get_local_reminder_time(uow, task),
        assignee=assignee,
        needs_assignee=task.needs_assignee,
        is_personal=task.creator_id == task.assignee_id,
        source_name=task.source_name,
    )


@cache
def build_task_list(
    caller: BoundCaller,
    scope: TaskScope,
    status: TaskStatus | None,
    priority: TaskPriority | None,
    has_search: bool,
    has_cursor: bool,
) -> PagedStatement:
    # Every task has an assignee. PostgreSQL drops an unused outer join, so a title search does not
    # read the assignee of each match.
    statement = (
        select(*SUMMARY_COLUMNS, *PERSON_COLUMNS)
        .outerjoin(User, User.id == Task.assignee_id)
        .where(build_visible_task_filter(caller))
    )
    if scope is TaskScope.MINE:
        statement = statement.where(Task.assignee_id == caller.user_id)
    elif scope is TaskScope.ASSIGNED_BY_ME:
        statement = statement.where(Task.creator_id == caller.user_id)
    if status:
        statement = statement.where(Task.status == status)
    if priority:
        statement = statement.where(Task.priority == priority)
    if has_search:
        matches = [build_pattern_filter(Task.search_title), build_pattern_filter(User.search_name)]
        return build_search_pages(statement, SORT_KEY, matches, has_cursor)
    return PagedStatement(statement, SORT_KEY)


async def list_tasks(uow: UnitOfWork, caller: Caller, query: TaskQuery) -> Page[TaskSummary]:
    search = await prepare_search(uow.session, query.search)
    statement = build_task_list(
        BoundCaller.for_role_of(caller),
        query.scope,
        query.status,
        query.priority,
        bool(search),
        bool(query.cursor),
    )
    rows, next_cursor = await statement.fetch_page(
        uow.session, query, **search, **get_caller_parameters(caller)
    )
    summaries = [build_task_summary(uow, row, build_person(caller, row)) for row in rows]
    return Page(items=summaries, next_cursor=next_cursor)


async def load_task_detail(uow: UnitOfWork, caller: Caller, task_id: UUID) -> TaskDetail:
    task = await get_visible_task(uow, caller, task_id)
    events = list(
        await uow.session.scalars(
            select(TaskEvent).where(TaskEvent.task_id == task_id).order_by(TaskEvent.sequence)
        )
    )
    actor_ids = [event.actor_id for event in events]
    people = await load_people(uow, caller, [task.assignee_id, task.creator_id, *actor_ids])
    event_file_ids = [file_id for event in events for file_id in event.file_ids]
    file_refs = await load_file_refs(uow, caller, [*task.attachment_ids, *event_file_ids])
    event_details = [
        TaskEventDetail(
            id=event.id,
            kind=event.kind,
            actor=people[event.actor_id],
            text=event.text,
            files=pick_file_refs(file_refs, event.file_ids),
            created_at=event.created_at,
            is_deletable=event.kind is TaskEventKind.COMMENT and event.actor_id == caller.user_id,
        )
        for event in events
    ]
    return TaskDetail(
        **dict(build_task_summary(uow, task, people[task.assignee_id])),
        description=task.description,
        creator=people[task.creator_id],
        attachments=pick_file_refs(file_refs, task.attachment_ids),
        source_url=task.source_url,
        events=event_details,
        allowed_actions=list_allowed_actions(caller, task),
        is_editable=can_manage_task(caller, task) and task.status is not TaskStatus.APPROVED,
        is_deletable=can_manage_task(caller, task),
    )
