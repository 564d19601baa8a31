from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.curriculum import Level
from rabiang.core.database import Base, PrimaryKey
from rabiang.core.search import build_trigram_index
from rabiang.organisations.models import Organisation


class Term(Base):
    __tablename__ = "terms"
    __table_args__ = (UniqueConstraint("org_id", "academic_year", "number"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    # The Buddhist year in which the school year began.
    academic_year: Mapped[int]
    number: Mapped[int]
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    end_reminded_at: Mapped[datetime | None]

    @property
    def label(self) -> str:
        return f"{self.number}/{self.academic_year}"


class Homeroom(Base):
    __tablename__ = "homerooms"
    __table_args__ = (UniqueConstraint("org_id", "academic_year", "level", "room_number"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    academic_year: Mapped[int]
    level: Mapped[Level]
    room_number: Mapped[int]
    teacher_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))


class Enrolment(Base):
    """A student's homeroom and roll number in one school year."""

    __tablename__ = "enrolments"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    academic_year: Mapped[int] = mapped_column(primary_key=True)
    homeroom_id: Mapped[UUID] = mapped_column(ForeignKey(Homeroom.id), index=True)
    roll_number: Mapped[int | None]


class StudentRecord(Base):
    """The school's own ID for a student. It is text, so that leading zeros stay."""

    __tablename__ = "student_records"
    __table_args__ = (
        UniqueConstraint("org_id", "student_code"),
        build_trigram_index("student_code"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    student_code: Mapped[str]


class SchoolCode(Base):
    """The permanent code that a school's students type at sign-in."""

    __tablename__ = "school_codes"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    code: Mapped[str] = mapped_column(unique=True)


class ActivationCode(Base):
    """A one-time code for setting a password. The row stays as the record of who issued it."""

    __tablename__ = "activation_codes"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    # Null once the code is used or replaced.
    code_hash: Mapped[str | None]
    issuer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
