from fastapi import APIRouter
from limits import RateLimitItemPerMinute

from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.rich_text.schemas import RichTextPreview, RichTextPreviewRequest
from rabiang.rich_text.service import build_preview

PREVIEW_LIMIT = RateLimitItemPerMinute(60)

router = APIRouter(prefix="/orgs/{orgId}/rich-text", tags=["rich_text"])


@router.post("/preview")
async def preview_rich_text(
    uow: RequestUnitOfWork, caller: RequestCaller, body: RichTextPreviewRequest
) -> RichTextPreview:
    await consume_rate_limit(uow.runtime, PREVIEW_LIMIT, f"rich-text-preview:{caller.user_id}")
    return await build_preview(uow, caller, body)
