"""Positions of items and sections. Callers hold the organisation's Portal lock."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal, select, update

from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.portal.errors import PortalErrorCode
from rabiang.portal.models import PortalItem, PortalSection

MAX_ITEM_COUNT = 1_000
MAX_SECTION_COUNT = 50

OrderedModel = type[PortalItem] | type[PortalSection]
LIMITS: dict[OrderedModel, tuple[int, PortalErrorCode]] = {
    PortalItem: (MAX_ITEM_COUNT, PortalErrorCode.PORTAL_FULL),
    PortalSection: (MAX_SECTION_COUNT, PortalErrorCode.PORTAL_TOO_MANY_SECTIONS),
}


async def reserve_positions(uow: UnitOfWork, model: OrderedModel, org_id: UUID, count: int) -> int:
    """Return the first free position, or refuse if `count` more records would pass the limit."""
    result = await uow.session.execute(
        select(
            func.count().filter(model.deleted_at.is_(None)),
            func.coalesce(func.max(model.position), 0),
        ).where(model.org_id == org_id)
    )
    live_count, last_position = result.one()
    max_count, error_code = LIMITS[model]
    if live_count + count > max_count:
        raise ConflictError(
            error_code,
            f"count={live_count + count} exceeds max_count={max_count}",
            params={"maxCount": f"{max_count:,}"},
        )
    return last_position + 1


async def move_record(
    uow: UnitOfWork, record: PortalItem | PortalSection, after_id: UUID | None
) -> None:
    """Move one record within the stored order, so that a stale list on a phone drops nothing."""
    model = type(record)
    ids = list(
        await uow.session.scalars(
            select(model.id)
            .where(model.org_id == record.org_id, model.id != record.id)
            .order_by(model.position, model.id)
        )
    )
    if after_id is not None and after_id not in ids:
        return
    ids.insert(ids.index(after_id) + 1 if after_id else 0, record.id)
    position = func.array_position(literal(ids, ARRAY(Uuid)), model.id)
    await uow.session.execute(
        update(model)
        .where(model.org_id == record.org_id, model.position != position)
        .values(position=position)
        .execution_options(synchronize_session=False)
    )
