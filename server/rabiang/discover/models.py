from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class Thread(Base):
    __tablename__ = "threads"
    __table_args__ = (
        Index(None, "org_id", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    image_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]


class ThreadLike(Base):
    __tablename__ = "thread_likes"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(Thread.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)


class ThreadComment(Base):
    __tablename__ = "thread_comments"
    __table_args__ = (Index(None, "thread_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("follower_id <> followee_id", name="distinct_users"),)

    follower_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
