"""Create the tables of the tasks domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0020"
down_revision = "0019"

GROUP_RANK = "CASE WHEN status = 'approved' THEN 2 WHEN due_at IS NULL THEN 1 ELSE 0 END"
TIME_RANK = (
    "CASE WHEN status = 'approved' THEN -extract(epoch FROM updated_at AT TIME ZONE 'UTC') "
    "ELSE coalesce(extract(epoch FROM due_at AT TIME ZONE 'UTC'), 0) END"
)
PRIORITY_RANK = (
    "CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END"
)
SORT_COLUMN_NAMES = ("group_rank", "time_rank", "priority_rank", "id")


def upgrade() -> None:
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("needs_assignee", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum(
                "low", "medium", "high", "urgent", name="taskpriority", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "todo",
                "inProgress",
                "submitted",
                "approved",
                "returned",
                name="taskstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attachment_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "group_rank", sa.Integer(), sa.Computed(GROUP_RANK, persisted=True), nullable=False
        ),
        sa.Column(
            "time_rank", sa.BigInteger(), sa.Computed(TIME_RANK, persisted=True), nullable=False
        ),
        sa.Column(
            "priority_rank",
            sa.Integer(),
            sa.Computed(PRIORITY_RANK, persisted=True),
            nullable=False,
        ),
        sa.Column("has_unnumbered_change", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_tasks_creator_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tasks_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_tasks_org_id_external_id")),
    )
    op.create_index("ix_tasks_change_number", "tasks", ["org_id", "change_number"], unique=False)
    op.create_index("ix_tasks_organisation_order", "tasks", ["org_id", *SORT_COLUMN_NAMES])
    op.create_index(
        "ix_tasks_assignee_order", "tasks", ["org_id", "assignee_id", *SORT_COLUMN_NAMES]
    )
    op.create_index("ix_tasks_creator_order", "tasks", ["org_id", "creator_id", *SORT_COLUMN_NAMES])
    op.create_index("ix_tasks_priority_order", "tasks", ["org_id", "priority", *SORT_COLUMN_NAMES])
    op.create_index(
        "ix_tasks_org_id_status_updated_at_id", "tasks", ["org_id", "status", "updated_at", "id"]
    )
    op.create_index(
        "ix_tasks_remind_at",
        "tasks",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        "ix_tasks_unnumbered",
        "tasks",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("has_unnumbered_change"),
    )
    op.create_table(
        "task_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "create",
                "edit",
                "reassign",
                "unassign",
                "start",
                "submit",
                "approve",
                "return",
                "complete",
                "reopen",
                "comment",
                name="taskeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_task_events_actor_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_task_events_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_events")),
    )
    op.create_index(op.f("ix_task_events_task_id"), "task_events", ["task_id"], unique=False)
    op.create_index(
        "ix_tasks_approver_order", "tasks", ["creator_id", "org_id", "status", "updated_at", "id"]
    )
    op.create_index(
        op.f("ix_tasks_search_title"),
        "tasks",
        ["search_title"],
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("task_events")
    op.drop_table("tasks")
