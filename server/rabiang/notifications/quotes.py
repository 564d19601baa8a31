"""Members' text in notifications. The inbox stores a reference to its row and never a copy."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rabiang.core.database import Base
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import Notification

EXCERPT_LENGTH = 140


@dataclass(frozen=True)
class Quote:
    """A comment, message or post. `model` has the columns `id` and `text`."""

    model: type[Base]
    id: UUID
    text: str


async def load_excerpts(uow: UnitOfWork, notifications: Iterable[Notification]) -> dict[UUID, str]:
    """Map each `quoted_id` whose row still exists to its excerpt, in one statement per table."""
    ids_by_table = defaultdict(list)
    for notification in notifications:
        if notification.quoted_table:
            ids_by_table[notification.quoted_table].append(notification.quoted_id)
    excerpts = {}
    for table_name, quoted_ids in ids_by_table.items():
        columns = Base.metadata.tables[table_name].columns
        rows = await uow.session.execute(
            select(columns.id, columns.text).where(columns.id.in_(quoted_ids))
        )
        excerpts.update({row.id: row.text[:EXCERPT_LENGTH] for row in rows})
    return excerpts
