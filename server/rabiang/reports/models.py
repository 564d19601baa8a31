from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base
from rabiang.schools.models import Term


class RatingTopic(StrEnum):
    """Reading, analysis and writing, followed by the eight desirable characteristics."""

    LITERACY = "literacy"
    PATRIOTISM = "patriotism"
    HONESTY = "honesty"
    DISCIPLINE = "discipline"
    CURIOSITY = "curiosity"
    SUFFICIENCY = "sufficiency"
    DEDICATION = "dedication"
    THAI_IDENTITY = "thaiIdentity"
    PUBLIC_MINDEDNESS = "publicMindedness"


class LearnerActivity(StrEnum):
    GUIDANCE = "guidance"
    SCOUTING = "scouting"
    CLUB = "club"
    COMMUNITY_SERVICE = "communityService"


class TermAssessment(Base):
    """The homeroom teacher's part of one student's report card."""

    __tablename__ = "term_assessments"

    student_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    term_id: Mapped[UUID] = mapped_column(ForeignKey(Term.id, ondelete="CASCADE"), primary_key=True)
    # 0 to 3 by `RatingTopic`. An unrated topic is absent.
    ratings: Mapped[dict[str, int]] = mapped_column(JSONB)
    # Whether the student passed, by `LearnerActivity`.
    activities: Mapped[dict[str, bool]] = mapped_column(JSONB)
    comment: Mapped[str]
    updated_at: Mapped[datetime]
