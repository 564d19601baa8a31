from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from rabiang.accounts.models import User
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.organisations.models import Organisation
from rabiang.schools.models import Homeroom, Term


class ClassRole(StrEnum):
    TEACHER = "teacher"
    STUDENT = "student"


class RollCallStatus(StrEnum):
    PRESENT = "present"
    LATE = "late"
    EXCUSED = "excused"
    ABSENT = "absent"


class SchoolClass(Base):
    __tablename__ = "classes"
    __table_args__ = (Index(None, "org_id", "name"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    term_id: Mapped[UUID] = mapped_column(ForeignKey(Term.id))
    homeroom_id: Mapped[UUID | None] = mapped_column(ForeignKey(Homeroom.id, ondelete="SET NULL"))
    # The numbered title, such as "คณิตศาสตร์ 4". `subject` is the same across terms.
    name: Mapped[ThaiSortedText] = mapped_column()
    level: Mapped[Level]
    learning_area: Mapped[LearningArea]
    subject: Mapped[str]
    subject_code: Mapped[str] = mapped_column(default="")
    # Secondary classes state credits and primary classes state hours. 40 hours is 1 credit.
    credits: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    hours: Mapped[int | None]
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]
    room_number: Mapped[int | None] = column_property(
        select(Homeroom.room_number)
        .where(Homeroom.id == homeroom_id)
        .correlate_except(Homeroom)
        .scalar_subquery(),
        expire_on_flush=False,
    )


class ClassMember(Base):
    """Delete a row only through `remove_member`, which records a `ClassMemberRemoval`."""

    __tablename__ = "class_members"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    role: Mapped[ClassRole]


class ClassMemberRemoval(Base):
    """Records that a user's `ClassMember` row was deleted. It stays if the user is added again."""

    __tablename__ = "class_member_removals"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)


class RollCall(Base):
    """One period of a class."""

    __tablename__ = "roll_calls"
    __table_args__ = (Index(None, "class_id", "held_on", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    held_on: Mapped[date]
    created_at: Mapped[datetime]


class RollCallMark(Base):
    """A student who joined the class after a period has no mark for it."""

    __tablename__ = "roll_call_marks"

    roll_call_id: Mapped[UUID] = mapped_column(
        ForeignKey(RollCall.id, ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    status: Mapped[RollCallStatus]


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "class_id", "is_pinned", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    links: Mapped[list[str]]
    file_ids: Mapped[list[UUID]]
    is_pinned: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]


class AnnouncementComment(Base):
    __tablename__ = "announcement_comments"
    __table_args__ = (Index(None, "announcement_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    announcement_id: Mapped[UUID] = mapped_column(ForeignKey(Announcement.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    created_at: Mapped[datetime]


class ClassResource(Base):
    """A link that the teacher keeps at the top of the class."""

    __tablename__ = "class_resources"

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    url: Mapped[str]
    created_at: Mapped[datetime]
