"""Create the tables of the check_in domain."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "check_in_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("work", "learn", "teach", name="checkinkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "closed", "autoClosed", name="checkinstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lng", sa.Double(), nullable=True),
        sa.Column("last_lat", sa.Double(), nullable=True),
        sa.Column("last_lng", sa.Double(), nullable=True),
        sa.Column("has_unnumbered_change", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'open') = (end_at IS NULL)",
            name=op.f("ck_check_in_sessions_open_has_no_end"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_check_in_sessions_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in_sessions")),
    )
    op.create_index(
        "ix_check_in_sessions_change_number",
        "check_in_sessions",
        ["org_id", "change_number"],
        unique=False,
    )
    op.create_index(
        "ix_check_in_sessions_open",
        "check_in_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("end_at IS NULL"),
    )
    op.create_index(
        op.f("ix_check_in_sessions_org_id_end_at"),
        "check_in_sessions",
        ["org_id", "end_at"],
        unique=False,
    )
    op.create_index(
        "ix_check_in_sessions_unnumbered",
        "check_in_sessions",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("has_unnumbered_change"),
    )
    op.create_index(
        op.f("ix_check_in_sessions_user_id_end_at"),
        "check_in_sessions",
        ["user_id", "end_at"],
        unique=False,
    )
    op.create_table(
        "check_in_zones",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_check_in_zones_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_check_in_zones")),
    )
    op.create_table(
        "check_in_corrections",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("original_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="correctionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_check_in_corrections_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["check_in_sessions.id"],
            name=op.f("fk_check_in_corrections_session_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_check_in_corrections_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_corrections_user_id")
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_check_in_corrections")),
    )
    op.create_index(
        "ix_check_in_corrections_order",
        "check_in_corrections",
        ["org_id", "status", "requested_at", "session_id"],
    )
    op.create_index("ix_check_in_corrections_user_id", "check_in_corrections", ["user_id"])


def downgrade() -> None:
    op.drop_table("check_in_corrections")
    op.drop_table("check_in_zones")
    op.drop_table("check_in_sessions")
