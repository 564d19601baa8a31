import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from rabiang.accounts.models import Language
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.files.exports import build_workbook_response
from rabiang.forms import export, responses, submission, templates
from rabiang.forms.schemas import (
    FormResponseCreate,
    FormResponseDecision,
    FormResponseDetail,
    FormResponseQuery,
    FormResponseSummary,
    FormTemplateDetail,
    FormTemplateSave,
)
from rabiang.organisations.caller import RequestCaller

TemplateId = Annotated[UUID, Path(alias="templateId")]
ResponseId = Annotated[UUID, Path(alias="responseId")]

router = APIRouter(prefix="/orgs/{orgId}", tags=["forms"])


@router.get("/forms")
async def list_form_templates(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[FormTemplateDetail]:
    return await templates.list_templates(uow, caller, query)


@router.get("/forms/{templateId}")
async def get_form_template(
    uow: RequestUnitOfWork, caller: RequestCaller, template_id: TemplateId
) -> FormTemplateDetail:
    return await templates.load_template_detail(uow, caller, template_id)


@router.put("/forms/{templateId}")
async def save_form_template(
    uow: RequestUnitOfWork, caller: RequestCaller, template_id: TemplateId, body: FormTemplateSave
) -> FormTemplateDetail:
    await templates.save_template(uow, caller, template_id, body)
    return await templates.load_template_detail(uow, caller, template_id)


@router.delete("/forms/{templateId}", status_code=204)
async def delete_form_template(
    uow: RequestUnitOfWork, caller: RequestCaller, template_id: TemplateId
) -> None:
    await templates.delete_template(uow, caller, template_id)


@router.post("/forms/{templateId}/responses", status_code=201)
async def submit_form_response(
    uow: RequestUnitOfWork, caller: RequestCaller, template_id: TemplateId, body: FormResponseCreate
) -> FormResponseDetail:
    await submission.submit_response(uow, caller, template_id, body)
    return await responses.load_response_detail(uow, caller, body.id)


@router.get("/forms/{templateId}/export", response_class=Response)
async def export_form_responses(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    template_id: TemplateId,
    language: Language = Language.THAI,
) -> Response:
    rows = await export.build_export_rows(uow, caller, template_id, language)
    return await asyncio.to_thread(build_workbook_response, "responses.xlsx", {"Responses": rows})


@router.get("/form-responses")
async def list_form_responses(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[FormResponseQuery, Query()]
) -> Page[FormResponseSummary]:
    return await responses.list_responses(uow, caller, query)


@router.get("/form-responses/{responseId}")
async def get_form_response(
    uow: RequestUnitOfWork, caller: RequestCaller, response_id: ResponseId
) -> FormResponseDetail:
    return await responses.load_response_detail(uow, caller, response_id)


@router.post("/form-responses/{responseId}/decision", status_code=204)
async def decide_form_response(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    response_id: ResponseId,
    body: FormResponseDecision,
) -> None:
    await responses.decide_response(uow, caller, response_id, body)


@router.delete("/form-responses/{responseId}", status_code=204)
async def withdraw_form_response(
    uow: RequestUnitOfWork, caller: RequestCaller, response_id: ResponseId
) -> None:
    await responses.withdraw_response(uow, caller, response_id)
