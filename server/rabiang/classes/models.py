from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.organisations.models import Organisation
from rabiang.schools.models import Homeroom, Term


class ClassRole(StrEnum):
    TEACHER = "teacher"
    STUDENT = "student"


class SchoolClass(Base):
    __tablename__ = "classes"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    term_id: Mapped[UUID] = mapped_column(ForeignKey(Term.id))
    homeroom_id: Mapped[UUID | None] = mapped_column(ForeignKey(Homeroom.id, ondelete="SET NULL"))
    # The numbered title, such as "คณิตศาสตร์ 4". `subject` is the same across terms.
    name: Mapped[ThaiSortedText]
    level: Mapped[Level]
    learning_area: Mapped[LearningArea]
    subject: Mapped[str]
    subject_code: Mapped[str] = mapped_column(default="")
    # Secondary classes state credits and primary classes state hours. 40 hours is 1 credit.
    credits: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    hours: Mapped[int | None]
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]


class ClassMember(Base):
    __tablename__ = "class_members"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    role: Mapped[ClassRole]
