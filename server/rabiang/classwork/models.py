from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.core.database import Base


class ClassUnit(Base):
    """A `unit` that at least one assignment, exam or lesson of the class has.

    Only the `refresh_class_units` triggers write it, at the commit.
    """

    __tablename__ = "class_units"
    __table_args__ = (
        Index(None, "class_id", "first_created_at", "name"),
        Index(None, "class_id", "first_visible_created_at", "name"),
        Index(None, "class_id", "last_created_at"),
    )

    # A foreign key's check could deadlock with the class's deletion. The triggers delete the rows.
    class_id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    first_created_at: Mapped[datetime]
    # Of the work that students can see. Null if all of the unit's work is unposted.
    first_visible_created_at: Mapped[datetime | None]
    last_created_at: Mapped[datetime]
