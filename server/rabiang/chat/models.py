from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.database import Base, PrimaryKey
from rabiang.files.models import StoredFile
from rabiang.organisations.models import Organisation


class ConversationKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"


class ChatMessageKind(StrEnum):
    TEXT = "text"
    FILE = "file"
    CALL = "call"
    # The media server could not connect it.
    FAILED_CALL = "failedCall"
    DELETED = "deleted"
    # Changes to a group, made by the sender. A rename holds the new name as its text.
    RENAMED = "renamed"
    ADDED = "added"
    REMOVED = "removed"
    LEFT = "left"


CONTENT_KINDS = (ChatMessageKind.TEXT, ChatMessageKind.FILE)


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (UniqueConstraint("org_id", "pair_key"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    kind: Mapped[ConversationKind]
    name: Mapped[str | None]
    search_name: Mapped[str | None]
    # The two sorted user ids of a direct conversation.
    pair_key: Mapped[str | None]
    # A class's group has no `ConversationMember` rows: its members are the class's.
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="SET NULL"), unique=True
    )
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime]

    @property
    def external_id(self) -> str:
        """A stable name for other systems. Events are addressed to member rooms, not to it."""
        return f"conversation:{self.id}"


class ConversationMember(Base):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    joined_at: Mapped[datetime]


class ConversationState(Base):
    """One member's read position and mute setting. A missing row means the defaults."""

    __tablename__ = "conversation_states"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(
            "ix_messages_shared_files",
            "conversation_id",
            "sequence",
            postgresql_where="file_id IS NOT NULL",
        ),
        Index(None, "file_id", postgresql_where="file_id IS NOT NULL"),
    )

    # The client id of `message:send`, so the primary key makes a resend idempotent.
    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id))
    # 1, 2, 3… within the conversation, without gaps. A gap tells the app that it missed a message.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    kind: Mapped[ChatMessageKind]
    text: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id, ondelete="SET NULL"))
    reply_to_sequence: Mapped[int | None]
    is_video: Mapped[bool] = mapped_column(default=False)
    is_missed: Mapped[bool] = mapped_column(default=False)
    # One of the people who were added or removed, and how many there were.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    subject_count: Mapped[int | None]
    sent_at: Mapped[datetime]
