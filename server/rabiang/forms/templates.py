from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from rabiang.accounts.models import User
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import AnyRow, Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.forms.access import can_edit_template, get_template
from rabiang.forms.models import FormTemplate
from rabiang.forms.routing import APPROVER_ROLES, NEW_RESPONSE_APPROVER_ID, TEMPLATE_APPROVER_ID
from rabiang.forms.schemas import FormTemplateDetail, FormTemplateSave
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person, require_active_members
from rabiang.organisations.permissions import Permission

RECIPIENT = aliased(User, name="recipients")
SELECT_TEMPLATES = (
    select(FormTemplate, *PERSON_COLUMNS, RECIPIENT.display_name.label("recipient_name"))
    .join_from(FormTemplate, User, User.id == TEMPLATE_APPROVER_ID)
    .join_from(FormTemplate, RECIPIENT, RECIPIENT.id == NEW_RESPONSE_APPROVER_ID)
    .where(FormTemplate.org_id == bindparam("org_id"), FormTemplate.deleted_at.is_(None))
)
SELECT_TEMPLATE = SELECT_TEMPLATES.where(FormTemplate.id == bindparam("template_id"))
TEMPLATE_LIST = PagedStatement(SELECT_TEMPLATES, [FormTemplate.title, FormTemplate.id])


def build_template_detail(caller: Caller, row: AnyRow) -> FormTemplateDetail:
    template: FormTemplate = row.FormTemplate
    approver = build_person(caller, row)
    is_editable = can_edit_template(caller, template)
    is_approver = approver.id == caller.user_id and caller.role in APPROVER_ROLES
    return FormTemplateDetail(
        id=template.id,
        title=template.title,
        description=template.description,
        fields=template.fields,
        version=template.version,
        approver=approver,
        recipient_name=row.recipient_name,
        is_editable=is_editable,
        are_responses_visible=is_editable or is_approver,
    )


async def list_templates(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[FormTemplateDetail]:
    rows, next_cursor = await TEMPLATE_LIST.fetch_page(
        uow.session, query, org_id=caller.org_id, sender_id=caller.user_id
    )
    details = [build_template_detail(caller, row) for row in rows]
    return Page(items=details, next_cursor=next_cursor)


async def load_template_detail(
    uow: UnitOfWork, caller: Caller, template_id: UUID
) -> FormTemplateDetail:
    parameters = {"org_id": caller.org_id, "sender_id": caller.user_id, "template_id": template_id}
    row = (await uow.session.execute(SELECT_TEMPLATE, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"template_id={template_id} not found")
    return build_template_detail(caller, row)


async def get_editable_template(uow: UnitOfWork, caller: Caller, template_id: UUID) -> FormTemplate:
    template = await get_template(uow, caller, template_id)
    if not can_edit_template(caller, template):
        raise NotFoundError(f"template_id={template_id} is not the caller's to edit")
    return template


async def save_template(
    uow: UnitOfWork, caller: Caller, template_id: UUID, request: FormTemplateSave
) -> None:
    """Create or replace the form. A change to what people read or answer raises its version."""
    caller.require_permission(Permission.CREATE_FORMS)
    if request.approver_id:
        await require_active_members(uow, caller.org_id, [request.approver_id], APPROVER_ROLES)
    if await uow.session.get(FormTemplate, template_id, with_for_update=True):
        template = await get_editable_template(uow, caller, template_id)
    else:
        template = FormTemplate(
            id=template_id, org_id=caller.org_id, creator_id=caller.user_id, version=0
        )
        uow.session.add(template)
    fields = [field.model_dump(mode="json") for field in request.fields]
    content = (request.title, request.description, fields)
    if content != (template.title, template.description, template.fields):
        template.title, template.description, template.fields = content
        template.version += 1
    template.approver_id = request.approver_id
    await uow.session.flush()


async def delete_template(uow: UnitOfWork, caller: Caller, template_id: UUID) -> None:
    template = await get_editable_template(uow, caller, template_id)
    template.deleted_at = uow.now
