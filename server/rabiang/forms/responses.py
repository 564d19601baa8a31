from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import delete_files, load_file_refs
from rabiang.forms.access import build_visible_response_filter, get_visible_response
from rabiang.forms.errors import FormErrorCode
from rabiang.forms.models import FormResponse, FormResponseStatus, FormTemplate
from rabiang.forms.routing import SELECT_PENDING_RESPONSE_APPROVER_ID
from rabiang.forms.schemas import (
    FormAnswerPreview,
    FormResponseAction,
    FormResponseDecision,
    FormResponseDetail,
    FormResponseQuery,
    FormResponseSummary,
)
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person, load_people
from rabiang.organisations.schemas import Person

PREVIEW_ANSWER_COUNT = 3
PREVIEW_ANSWER_LENGTH = 80


def list_answer_previews(response: FormResponse | AnyRow) -> list[FormAnswerPreview]:
    answered_fields = [field for field in response.fields if field["id"] in response.answers]
    return [
        FormAnswerPreview(
            label=field["label"],
            type=field["type"],
            value=response.answers[field["id"]][:PREVIEW_ANSWER_LENGTH],
        )
        for field in answered_fields[:PREVIEW_ANSWER_COUNT]
    ]


def build_response_summary(response: FormResponse | AnyRow, person: Person) -> FormResponseSummary:
    return FormResponseSummary(
        id=response.id,
        title=response.title,
        person=person,
        status=response.status,
        submitted_at=response.submitted_at,
        answer_previews=list_answer_previews(response),
    )


@cache
def build_response_list(caller: BoundCaller, has_template: bool) -> PagedStatement:
    is_requested = (
        FormResponse.template_id == bindparam("template_id")
        if has_template
        else FormResponse.user_id == caller.user_id
    )
    statement = (
        select(FormResponse.id, FormResponse.title, FormResponse.status, FormResponse.submitted_at)
        .add_columns(FormResponse.fields, FormResponse.answers, *PERSON_COLUMNS)
        .join(FormTemplate, FormTemplate.id == FormResponse.template_id)
        .join(User, User.id == FormResponse.user_id)
        .where(build_visible_response_filter(caller), is_requested)
    )
    return PagedStatement(statement, [FormResponse.submitted_at, FormResponse.id], descending=True)


async def list_responses(
    uow: UnitOfWork, caller: Caller, query: FormResponseQuery
) -> Page[FormResponseSummary]:
    statement = build_response_list(BoundCaller.for_role_of(caller), bool(query.template_id))
    rows, next_cursor = await statement.fetch_page(
        uow.session, query, template_id=query.template_id, **get_caller_parameters(caller)
    )
    items = [build_response_summary(row, build_person(caller, row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def load_pending_approver_id(uow: UnitOfWork, response: FormResponse) -> UUID:
    parameters = {"response_id": response.id, "sender_id": response.user_id}
    return (await uow.session.execute(SELECT_PENDING_RESPONSE_APPROVER_ID, parameters)).scalar_one()


async def load_response_detail(
    uow: UnitOfWork, caller: Caller, response_id: UUID
) -> FormResponseDetail:
    response, is_decider = await get_visible_response(uow, caller, response_id)
    approver_id = response.decided_by or await load_pending_approver_id(uow, response)
    people = await load_people(uow, caller, [response.user_id, approver_id])
    file_refs = await load_file_refs(uow, caller, filter(None, [response.signature_file_id]))
    is_pending = response.status is FormResponseStatus.SUBMITTED
    allowed_actions = []
    if is_pending and is_decider:
        allowed_actions.append(FormResponseAction.DECIDE)
    if is_pending and response.user_id == caller.user_id:
        allowed_actions.append(FormResponseAction.WITHDRAW)
    return FormResponseDetail(
        **dict(build_response_summary(response, people[response.user_id])),
        description=response.description,
        fields=response.fields,
        values=response.answers,
        signature=next(iter(file_refs.values()), None),
        approver=people[approver_id],
        decided_at=response.decided_at,
        decision_comment=response.decision_comment,
        allowed_actions=allowed_actions,
    )


def require_undecided(response: FormResponse) -> None:
    if response.status is not FormResponseStatus.SUBMITTED:
        raise ConflictError(
            FormErrorCode.FORM_ALREADY_DECIDED,
            f"response_id={response.id} has status={response.status}",
        )


async def decide_response(
    uow: UnitOfWork, caller: Caller, response_id: UUID, decision: FormResponseDecision
) -> None:
    response, is_decider = await get_visible_response(uow, caller, response_id, lock=True)
    if not is_decider:
        raise NotFoundError(f"response_id={response_id} is not the caller's to decide")
    is_approved = decision.is_approved
    status = FormResponseStatus.APPROVED if is_approved else FormResponseStatus.REJECTED
    if (response.status, response.decided_by) == (status, caller.user_id):
        return
    require_undecided(response)
    response.status = status
    response.decided_by = caller.user_id
    response.decided_at = uow.now
    response.decision_comment = decision.comment
    content = NotificationContent(
        category=NotificationCategory.WORK,
        title_th="แบบฟอร์มได้รับการอนุมัติแล้ว" if is_approved else "แบบฟอร์มไม่ได้รับการอนุมัติ",
        title_en="Form approved" if is_approved else "Form rejected",
        body=response.title,
        path=f"forms/responses/{response_id}",
    )
    await notify_members(uow, caller.org_id, {response.user_id} - {caller.user_id}, content)


async def withdraw_response(uow: UnitOfWork, caller: Caller, response_id: UUID) -> None:
    response, _ = await get_visible_response(uow, caller, response_id, lock=True)
    if response.user_id != caller.user_id:
        raise NotFoundError(f"response_id={response_id} is not the caller's to withdraw")
    require_undecided(response)
    await uow.session.delete(response)
    if response.signature_file_id:
        await delete_files(uow, [response.signature_file_id])
