from uuid import UUID

from sqlalchemy import BigInteger, case, cast, extract, func, select

from rabiang.accounts.models import User
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person, load_people
from rabiang.organisations.schemas import Person
from rabiang.tasks.access import build_visible_task_filter, can_manage_task, get_visible_task
from rabiang.tasks.models import Task, TaskEvent, TaskEventKind, TaskPriority, TaskStatus
from rabiang.tasks.schemas import TaskDetail, TaskEventDetail, TaskQuery, TaskScope, TaskSummary
from rabiang.tasks.workflow import list_allowed_actions

IS_APPROVED = Task.status == TaskStatus.APPROVED
# Dated tasks by due time, then undated ones, then approved ones with the latest first.
GROUP_RANK = case((IS_APPROVED, 2), (Task.due_at.is_(None), 1), else_=0)
TIME_RANK = case(
    (IS_APPROVED, -extract("epoch", Task.updated_at)),
    else_=func.coalesce(extract("epoch", Task.due_at), 0),
)
PRIORITY_RANK = case(
    *((Task.priority == priority, -index) for index, priority in enumerate(TaskPriority))
)
SORT_KEY = (GROUP_RANK, cast(TIME_RANK, BigInteger), PRIORITY_RANK, Task.id)


def build_task_summary(task: Task, assignee: Person) -> TaskSummary:
    return TaskSummary(
        id=task.id,
        title=task.title,
        priority=task.priority,
        status=task.status,
        due_at=task.due_at,
        assignee=assignee,
        source_name=task.source_name,
    )


async def list_tasks(uow: UnitOfWork, caller: Caller, query: TaskQuery) -> Page[TaskSummary]:
    statement = (
        select(Task, *PERSON_COLUMNS)
        .join(User, User.id == Task.assignee_id)
        .where(build_visible_task_filter(caller))
    )
    if query.scope is TaskScope.MINE:
        statement = statement.where(Task.assignee_id == caller.user_id)
    elif query.scope is TaskScope.ASSIGNED_BY_ME:
        statement = statement.where(Task.creator_id == caller.user_id)
    if query.status:
        statement = statement.where(Task.status == query.status)
    if query.priority:
        statement = statement.where(Task.priority == query.priority)
    rows, next_cursor = await fetch_page(uow.session, statement, query, SORT_KEY)
    summaries = [build_task_summary(row.Task, build_person(caller, row)) for row in rows]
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
        **dict(build_task_summary(task, people[task.assignee_id])),
        description=task.description,
        creator=people[task.creator_id],
        attachments=pick_file_refs(file_refs, task.attachment_ids),
        source_url=task.source_url,
        events=event_details,
        allowed_actions=list_allowed_actions(caller, task),
        is_editable=can_manage_task(caller, task) and task.status is not TaskStatus.APPROVED,
        is_deletable=can_manage_task(caller, task),
    )
