from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.change_tracking import ChangeTracked, build_change_indexes
from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.organisations.models import Organisation


class FormResponseStatus(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


class FormTemplate(Base):
    __tablename__ = "form_templates"
    __table_args__ = (Index(None, "org_id", "title", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    title: Mapped[ThaiSortedText]
    description: Mapped[str]
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    version: Mapped[int]
    # The row stays, because its responses do.
    deleted_at: Mapped[datetime | None]


class FormResponse(ChangeTracked, Base):
    __tablename__ = "form_responses"
    __table_args__ = (
        Index(None, "template_id", "submitted_at"),
        Index(None, "user_id", "submitted_at"),
        Index(None, "org_id", "status", "submitted_at", "id"),
        Index(
            "ix_form_responses_approver_order",
            "approver_id",
            "org_id",
            "status",
            "submitted_at",
            "id",
        ),
        *build_change_indexes(__tablename__),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    template_id: Mapped[UUID] = mapped_column(ForeignKey(FormTemplate.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    approver_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # The form as it was when the user filled it in.
    title: Mapped[str]
    description: Mapped[str]
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # By field id.
    answers: Mapped[dict[str, str]] = mapped_column(JSONB)
    signature_file_id: Mapped[UUID | None]
    status: Mapped[FormResponseStatus]
    submitted_at: Mapped[datetime]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    decided_at: Mapped[datetime | None]
    decision_comment: Mapped[str] = mapped_column(default="")
