"""Create the tables of the exams domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "exam_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rendered_paper_json", sa.Text(), nullable=False),
        sa.Column("has_images", sa.Boolean(), nullable=False),
        sa.Column("rendered_explanations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answer_key", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("choice_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("movable_choice_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("is_question_movable", postgresql.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("standard_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("indicators", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exam_versions")),
    )
    op.create_table(
        "class_exams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("attempt_limit", sa.Integer(), nullable=False),
        sa.Column("shuffles_questions", sa.Boolean(), nullable=False),
        sa.Column("shuffles_choices", sa.Boolean(), nullable=False),
        sa.Column("answer_key", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column(
            "grade_part",
            sa.Enum(
                "beforeMidterm",
                "midterm",
                "afterMidterm",
                "final",
                name="gradepart",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "release_rule",
            sa.Enum(
                "onFinish",
                "afterClose",
                "manual",
                name="examreleaserule",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("releases_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("release_announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "closes_at > opens_at", name=op.f("ck_class_exams_closes_after_opening")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_class_exams_author_id")),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_class_exams_class_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["exam_versions.id"], name=op.f("fk_class_exams_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_exams")),
    )
    op.create_index(
        op.f("ix_class_exams_class_id_opens_at_id"),
        "class_exams",
        ["class_id", "opens_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_class_exams_group_id_class_id"),
        "class_exams",
        ["group_id", "class_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_class_exams_opens_at"),
        "class_exams",
        ["opens_at"],
        unique=False,
        postgresql_where=sa.text("announced_at IS NULL"),
    )
    op.create_index(
        op.f("ix_class_exams_releases_at"),
        "class_exams",
        ["releases_at"],
        unique=False,
        postgresql_where=sa.text("release_announced_at IS NULL"),
    )
    op.create_table(
        "exam_papers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "label_style",
            sa.Enum("thai", "latin", name="choicelabelstyle", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_exam_papers_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_exam_papers_org_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_exam_papers_owner_id")),
        sa.ForeignKeyConstraint(
            ["version_id"], ["exam_versions.id"], name=op.f("fk_exam_papers_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exam_papers")),
        sa.UniqueConstraint("content_item_id", name=op.f("uq_exam_papers_content_item_id")),
    )
    op.create_index(
        op.f("ix_exam_papers_org_id_owner_id_updated_at_id"),
        "exam_papers",
        ["org_id", "owner_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "exam_allowances",
        sa.Column("class_exam_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("extra_minutes", sa.Integer(), nullable=False),
        sa.Column("extra_attempt_count", sa.Integer(), nullable=False),
        sa.Column("retake_closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["class_exam_id"],
            ["class_exams.id"],
            name=op.f("fk_exam_allowances_class_exam_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_exam_allowances_student_id")
        ),
        sa.PrimaryKeyConstraint("class_exam_id", "student_id", name=op.f("pk_exam_allowances")),
    )
    op.create_table(
        "exam_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("class_exam_id", sa.Uuid(), nullable=True),
        sa.Column("content_item_id", sa.Uuid(), nullable=True),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answers", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("answer_sequences", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_submitted", sa.Boolean(), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=True),
        sa.Column("question_count", sa.Integer(), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("late_answers", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column(
            "late_status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="lateanswerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("late_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_late_after_release", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(class_exam_id, content_item_id) = 1",
            name=op.f("ck_exam_attempts_has_one_exam"),
        ),
        sa.ForeignKeyConstraint(
            ["class_exam_id"],
            ["class_exams.id"],
            name=op.f("fk_exam_attempts_class_exam_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["content_item_id"],
            ["content_items.id"],
            name=op.f("fk_exam_attempts_content_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_exam_attempts_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_exam_attempts_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["exam_versions.id"], name=op.f("fk_exam_attempts_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exam_attempts")),
    )
    op.create_index(
        op.f("ix_exam_attempts_class_exam_id_student_id_number"),
        "exam_attempts",
        ["class_exam_id", "student_id", "number"],
        unique=True,
    )
    op.create_index(
        op.f("ix_exam_attempts_content_item_id_org_id_student_id_number"),
        "exam_attempts",
        ["content_item_id", "org_id", "student_id", "number"],
        unique=True,
    )
    op.create_index(
        op.f("ix_exam_attempts_deadline_at"),
        "exam_attempts",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        op.f("ix_exam_attempts_student_id_org_id"),
        "exam_attempts",
        ["student_id", "org_id"],
        unique=False,
    )
    op.create_table(
        "exam_key_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_exam_id", sa.Uuid(), nullable=False),
        sa.Column("question_index", sa.Integer(), nullable=False),
        sa.Column("old_answer_index", sa.Integer(), nullable=True),
        sa.Column("new_answer_index", sa.Integer(), nullable=True),
        sa.Column("changed_score_count", sa.Integer(), nullable=False),
        sa.Column("changed_by_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["changed_by_id"], ["users.id"], name=op.f("fk_exam_key_changes_changed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["class_exam_id"],
            ["class_exams.id"],
            name=op.f("fk_exam_key_changes_class_exam_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exam_key_changes")),
    )
    op.create_index(
        op.f("ix_exam_key_changes_class_exam_id"),
        "exam_key_changes",
        ["class_exam_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("exam_key_changes")
    op.drop_table("exam_attempts")
    op.drop_table("exam_allowances")
    op.drop_table("exam_papers")
    op.drop_table("class_exams")
    op.drop_table("exam_versions")
