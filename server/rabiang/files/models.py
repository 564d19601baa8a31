from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class StoredFile(Base):
    __tablename__ = "files"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    key: Mapped[str]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # Set for images, which also have a thumbnail.
    width: Mapped[int | None]
    height: Mapped[int | None]
    uploaded_at: Mapped[datetime]

    @property
    def is_image(self) -> bool:
        return self.width is not None

    @property
    def thumbnail_key(self) -> str:
        return f"{self.key}.thumbnail"


class DeletedFile(Base):
    """Keeps the id taken, so that other bytes can never appear under a record's old file id."""

    __tablename__ = "deleted_files"

    id: Mapped[PrimaryKey]
