import asyncio
from collections.abc import Sequence
from uuid import UUID, uuid4

from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import store_file
from rabiang.forms.access import get_template
from rabiang.forms.answers import build_answer_error, parse_answers
from rabiang.forms.errors import FormErrorCode
from rabiang.forms.models import FormResponse, FormResponseStatus
from rabiang.forms.routing import SELECT_NEW_RESPONSE_APPROVER_ID
from rabiang.forms.schemas import (
    FormFieldType,
    FormResponseCreate,
    FormTemplateField,
    SignatureStroke,
)
from rabiang.forms.signatures import is_signature_blank, render_signature_png
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller


async def store_signature(
    uow: UnitOfWork,
    caller: Caller,
    fields: Sequence[FormTemplateField],
    strokes: Sequence[SignatureStroke],
) -> UUID | None:
    field = next((field for field in fields if field.type is FormFieldType.SIGNATURE), None)
    if field is None or (not field.required and not strokes):
        return None
    if is_signature_blank(strokes):
        raise build_answer_error(field, FormErrorCode.FORM_SIGNATURE_BLANK)
    png = await asyncio.to_thread(render_signature_png, strokes)
    file = await store_file(uow, caller, uuid4(), "signature.png", "image/png", png)
    return file.id


async def choose_approver(uow: UnitOfWork, caller: Caller, template_id: UUID) -> UUID:
    parameters = {"template_id": template_id, "sender_id": caller.user_id}
    return (await uow.session.execute(SELECT_NEW_RESPONSE_APPROVER_ID, parameters)).scalar_one()


async def submit_response(
    uow: UnitOfWork, caller: Caller, template_id: UUID, request: FormResponseCreate
) -> None:
    earlier_response = await uow.session.get(FormResponse, request.id)
    if earlier_response and earlier_response.user_id == caller.user_id:
        return
    template = await get_template(uow, caller, template_id)
    if request.version != template.version:
        raise ConflictError(
            FormErrorCode.FORM_CHANGED,
            f"version={request.version} is not the current version={template.version}",
        )
    fields = [FormTemplateField.model_validate(field) for field in template.fields]
    response = FormResponse(
        id=request.id,
        org_id=caller.org_id,
        template_id=template_id,
        user_id=caller.user_id,
        title=template.title,
        description=template.description,
        fields=template.fields,
        answers=parse_answers(fields, request.values),
        approver_id=await choose_approver(uow, caller, template_id),
        signature_file_id=await store_signature(uow, caller, fields, request.signature_strokes),
        status=FormResponseStatus.SUBMITTED,
        submitted_at=uow.now,
    )
    uow.session.add(response)
    content = NotificationContent(
        category=NotificationCategory.WORK,
        title_th="มีแบบฟอร์มรออนุมัติ",
        title_en="Form waiting for approval",
        body=f"{template.title} · {caller.display_name}",
        path=f"forms/responses/{response.id}",
    )
    await notify_members(uow, caller.org_id, {response.approver_id} - {caller.user_id}, content)
