import asyncio

from fastapi import APIRouter, UploadFile

from rabiang.exams.importing.schemas import QuestionImportPreview
from rabiang.exams.importing.service import build_import_preview
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.permissions import Permission

router = APIRouter(prefix="/orgs/{orgId}/question-imports", tags=["exams"])


@router.post("/preview")
async def preview_question_import(caller: RequestCaller, file: UploadFile) -> QuestionImportPreview:
    if not caller.has_permission(Permission.PUBLISH_CONTENT):
        caller.require_permission(Permission.TEACH)
    return await asyncio.to_thread(build_import_preview, await file.read(), file.filename or "")
