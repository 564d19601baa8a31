from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import MutedCategory, NotificationCategory
from rabiang.notifications.schemas import PushSetting
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import OrganisationType

SCHOOL_ONLY_CATEGORIES = frozenset(
    {NotificationCategory.CLASSES, NotificationCategory.EXAMS, NotificationCategory.REPORTS}
)


async def list_push_settings(uow: UnitOfWork, caller: Caller) -> list[PushSetting]:
    muted_categories = set(
        await uow.session.scalars(
            select(MutedCategory.category).where(MutedCategory.user_id == caller.user_id)
        )
    )
    is_school = caller.org_type is OrganisationType.SCHOOL
    return [
        PushSetting(category=category, is_enabled=category not in muted_categories)
        for category in NotificationCategory
        if is_school or category not in SCHOOL_ONLY_CATEGORIES
    ]


async def save_push_setting(uow: UnitOfWork, caller: Caller, setting: PushSetting) -> None:
    key = {"user_id": caller.user_id, "category": setting.category}
    if setting.is_enabled:
        await uow.session.execute(delete(MutedCategory).filter_by(**key))
    else:
        await uow.session.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())
