from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class CardKind(StrEnum):
    TIMETABLE = "timetable"
    CHECKLIST = "checklist"
    FOLLOWUP = "followup"


class Card(Base):
    __tablename__ = "cards"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    kind: Mapped[CardKind]
    title: Mapped[str]
    # `StoredCardItem` objects in display order.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
