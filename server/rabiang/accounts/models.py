from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.core.search import build_trigram_index
from rabiang.core.text import fold_for_search, remove_name_prefix


class Language(StrEnum):
    THAI = "th"
    ENGLISH = "en"


def build_name_columns(display_name: str) -> dict[str, str]:
    """Return the three name columns of `User`, which always change together."""
    return {
        "display_name": display_name,
        "search_name": fold_for_search(display_name),
        "sort_name": fold_for_search(remove_name_prefix(display_name)),
    }


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        build_trigram_index("search_name"),
        build_trigram_index("email"),
    )

    id: Mapped[PrimaryKey]
    # Lower case. Null for a login that a school issued.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    search_name: Mapped[str]
    sort_name: Mapped[ThaiSortedText]
    # No foreign key: `files` is above `accounts` in the import order.
    photo_file_id: Mapped[UUID | None]
    language: Mapped[Language] = mapped_column(default=Language.THAI)
    created_at: Mapped[datetime]


class LoginSession(Base):
    """Kept after it ends, because its `device_id` marks a device that the account has used."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    device_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SocketConnection(Base):
    """An open socket, so that any API process can address or disconnect it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    login_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(LoginSession.id, ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    org_id: Mapped[UUID]
    last_seen_at: Mapped[datetime]
