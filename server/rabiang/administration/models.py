from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation, Role


class StaffInvitation(Base):
    """An e-mailed link that grants `role` once. It is deleted when it is accepted."""

    __tablename__ = "staff_invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    email: Mapped[str]
    role: Mapped[Role]
    token_hash: Mapped[str] = mapped_column(unique=True)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    expires_at: Mapped[datetime]
