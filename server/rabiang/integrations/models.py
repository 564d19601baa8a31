from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class ApiKey(Base):
    __tablename__ = "api_keys"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    secret_suffix: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
