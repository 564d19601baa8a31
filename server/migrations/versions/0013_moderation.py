"""Create the tables of the moderation domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "member_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "blocker_id <> blocked_id", name=op.f("ck_member_blocks_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_member_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_member_blocks_blocker_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_member_blocks_org_id")
        ),
        sa.PrimaryKeyConstraint(
            "blocker_id", "blocked_id", "org_id", name=op.f("pk_member_blocks")
        ),
    )
    op.create_index(
        op.f("ix_member_blocks_blocked_id"), "member_blocks", ["blocked_id"], unique=False
    )
    op.create_table(
        "moderation_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "message",
                "thread",
                "comment",
                name="moderationtargetkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "bullying",
                "inappropriate",
                "spam",
                "other",
                name="moderationreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "removed",
                "dismissed",
                name="moderationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_moderation_reports_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_moderation_reports_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_moderation_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_reports")),
    )
    op.create_index(
        op.f("ix_moderation_reports_org_id_created_at_id"),
        "moderation_reports",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_reports_target_id_target_kind_reporter_id"),
        "moderation_reports",
        ["target_id", "target_kind", "reporter_id"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "student_policies",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("can_primary_chat", sa.Boolean(), nullable=False),
        sa.Column("can_secondary_chat", sa.Boolean(), nullable=False),
        sa.Column("can_primary_post", sa.Boolean(), nullable=False),
        sa.Column("can_secondary_post", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_student_policies_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_student_policies")),
    )


def downgrade() -> None:
    op.drop_table("student_policies")
    op.drop_table("moderation_reports")
    op.drop_table("member_blocks")
