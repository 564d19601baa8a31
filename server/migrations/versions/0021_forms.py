"""Create the tables of the forms domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "form_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(collation="th-TH-x-icu"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_form_templates_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_form_templates_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_templates_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_templates")),
    )
    op.create_index(
        "ix_form_templates_org_id_title_id", "form_templates", ["org_id", "title", "id"]
    )
    op.create_table(
        "form_responses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signature_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "approved",
                "rejected",
                name="formresponsestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_comment", sa.Text(), nullable=False),
        sa.Column("has_unnumbered_change", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_form_responses_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_form_responses_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_form_responses_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["form_templates.id"], name=op.f("fk_form_responses_template_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_form_responses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_responses")),
    )
    op.create_index(
        "ix_form_responses_change_number",
        "form_responses",
        ["org_id", "change_number"],
        unique=False,
    )
    op.create_index(
        "ix_form_responses_org_id_status_submitted_at_id",
        "form_responses",
        ["org_id", "status", "submitted_at", "id"],
    )
    op.create_index(
        "ix_form_responses_approver_order",
        "form_responses",
        ["approver_id", "org_id", "status", "submitted_at", "id"],
    )
    op.create_index(
        op.f("ix_form_responses_template_id_submitted_at"),
        "form_responses",
        ["template_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        "ix_form_responses_unnumbered",
        "form_responses",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("has_unnumbered_change"),
    )
    op.create_index(
        op.f("ix_form_responses_user_id_submitted_at"),
        "form_responses",
        ["user_id", "submitted_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("form_responses")
    op.drop_table("form_templates")
