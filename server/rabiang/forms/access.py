from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select, true

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.forms.models import FormResponse, FormTemplate
from rabiang.organisations.bound_caller import AnyCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission


async def get_template(uow: UnitOfWork, caller: Caller, template_id: UUID) -> FormTemplate:
    template = await uow.session.get(FormTemplate, template_id)
    if template is None or template.org_id != caller.org_id or template.deleted_at:
        raise NotFoundError(f"template_id={template_id} not found")
    return template


def can_edit_template(caller: Caller, template: FormTemplate) -> bool:
    if caller.has_permission(Permission.MANAGE_ORGANISATION):
        return True
    return caller.has_permission(Permission.CREATE_FORMS) and template.creator_id == caller.user_id


def build_supervisor_filter(
    caller: AnyCaller, condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    """`condition` for a manager or teacher, always true for an admin, and false for others."""
    if caller.has_permission(Permission.MANAGE_ORGANISATION):
        return true()
    return condition if caller.has_permission(Permission.CREATE_FORMS) else false()


def build_visible_response_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """Condition on `FormResponse` joined to `FormTemplate`."""
    is_involved = or_(
        FormResponse.approver_id == caller.user_id, FormTemplate.creator_id == caller.user_id
    )
    return and_(
        FormResponse.org_id == caller.org_id,
        or_(FormResponse.user_id == caller.user_id, build_supervisor_filter(caller, is_involved)),
    )


def build_decider_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """The approver or an admin decides. Only the form's creator decides their own response."""
    return and_(
        FormResponse.org_id == caller.org_id,
        build_supervisor_filter(caller, FormResponse.approver_id == caller.user_id),
        or_(FormResponse.user_id != caller.user_id, FormTemplate.creator_id == caller.user_id),
    )


async def get_visible_response(
    uow: UnitOfWork, caller: Caller, response_id: UUID, *, lock: bool = False
) -> tuple[FormResponse, bool]:
    """Return the response, and whether `caller` may decide it."""
    statement = (
        select(FormResponse, build_decider_filter(caller).label("is_decider"))
        .join(FormTemplate)
        .where(FormResponse.id == response_id, build_visible_response_filter(caller))
    )
    if lock:
        statement = statement.with_for_update(of=FormResponse)
    row = (await uow.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"response_id={response_id} not found")
    return row.FormResponse, row.is_decider
