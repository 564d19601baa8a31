"""Create the tables of the content domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "content_publishers",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_content_publishers_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_content_publishers")),
    )
    op.create_table(
        "content_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "video", "article", "pastExam", name="contentkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "unpublished",
                name="contentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "P1",
                "P2",
                "P3",
                "P4",
                "P5",
                "P6",
                "M1",
                "M2",
                "M3",
                "M4",
                "M5",
                "M6",
                name="level",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "learning_area",
            sa.Enum(
                "mathematics",
                "science",
                "thai",
                "foreignLanguages",
                "socialStudies",
                "health",
                "arts",
                "occupations",
                name="learningarea",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_sort_key", sa.Text(collation="th-TH-x-icu"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("standard_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("indicator", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column(
            "licence",
            sa.Enum(
                "allRightsReserved",
                "withPermission",
                "ccBy",
                "ccBySa",
                "ccByNc",
                "ccByNcSa",
                "publicDomain",
                name="contentlicence",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column("video_seconds", sa.Integer(), nullable=True),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("video_file_id", sa.Uuid(), nullable=True),
        sa.Column("cover_file_id", sa.Uuid(), nullable=True),
        sa.Column("body_markdown", sa.Text(), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["cover_file_id"], ["files.id"], name=op.f("fk_content_items_cover_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_content_items_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["video_file_id"], ["files.id"], name=op.f("fk_content_items_video_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_items")),
    )
    op.create_index(
        "ix_content_items_catalogue",
        "content_items",
        ["level", "learning_area", "unit_sort_key", "org_id", "position", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_cover_file_id"), "content_items", ["cover_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_items_org_id_updated_at_id"),
        "content_items",
        ["org_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_org_id_status_updated_at_id"),
        "content_items",
        ["org_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_items_search_text"),
        "content_items",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_content_items_standard_codes"),
        "content_items",
        ["standard_codes"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_content_items_video_file_id"), "content_items", ["video_file_id"], unique=False
    )
    op.create_table(
        "content_bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_content_bookmarks_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_content_bookmarks_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_content_bookmarks")),
    )
    op.create_table(
        "content_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("fraction", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_content_progress_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_content_progress_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_content_progress")),
    )
    op.create_index(
        op.f("ix_content_progress_item_id"), "content_progress", ["item_id"], unique=False
    )
    op.create_index(
        op.f("ix_content_progress_user_id_updated_at"),
        "content_progress",
        ["user_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "incorrect",
                "broken",
                "inappropriate",
                "copyright",
                name="contentreportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["content_items.id"],
            name=op.f("fk_content_reports_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_content_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_reports")),
    )
    op.create_index(
        op.f("ix_content_reports_created_at_id"),
        "content_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_content_reports_item_id_reporter_id"),
        "content_reports",
        ["item_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "lesson_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_lesson_assignments_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["content_items.id"], name=op.f("fk_lesson_assignments_item_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lesson_assignments")),
        sa.UniqueConstraint(
            "class_id", "item_id", name=op.f("uq_lesson_assignments_class_id_item_id")
        ),
    )
    op.create_index(
        op.f("ix_lesson_assignments_item_id"), "lesson_assignments", ["item_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("lesson_assignments")
    op.drop_table("content_reports")
    op.drop_table("content_progress")
    op.drop_table("content_bookmarks")
    op.drop_table("content_items")
    op.drop_table("content_publishers")
