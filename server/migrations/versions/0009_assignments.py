"""Create the tables of the assignments domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"

# OLD is null for an insert, and NEW is null for a delete.
CREATE_TOTALS_FUNCTION = """
    CREATE FUNCTION update_submission_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF OLD.status <> 'unsubmitted' THEN
            UPDATE submission_totals SET
                submitted_count = submitted_count - (OLD.status = 'submitted')::int,
                graded_count = graded_count - (OLD.status = 'graded')::int,
                returned_count = returned_count - (OLD.status = 'returned')::int,
                excused_count = excused_count - (OLD.status = 'excused')::int,
                score_sum = score_sum - coalesce(OLD.score, 0)
            WHERE assignment_id = OLD.assignment_id;
        END IF;
        IF NEW.status <> 'unsubmitted' THEN
            INSERT INTO submission_totals AS totals (
                assignment_id, submitted_count, graded_count, returned_count, excused_count,
                score_sum
            )
            VALUES (
                NEW.assignment_id,
                (NEW.status = 'submitted')::int,
                (NEW.status = 'graded')::int,
                (NEW.status = 'returned')::int,
                (NEW.status = 'excused')::int,
                coalesce(NEW.score, 0)
            )
            ON CONFLICT (assignment_id) DO UPDATE SET
                submitted_count = totals.submitted_count + excluded.submitted_count,
                graded_count = totals.graded_count + excluded.graded_count,
                returned_count = totals.returned_count + excluded.returned_count,
                excused_count = totals.excused_count + excluded.excused_count,
                score_sum = totals.score_sum + excluded.score_sum;
        END IF;
        RETURN NULL;
    END $$
"""
CREATE_TOTALS_TRIGGER = """
    CREATE TRIGGER update_submission_totals
    AFTER INSERT OR DELETE OR UPDATE OF assignment_id, status, score ON submissions
    FOR EACH ROW EXECUTE FUNCTION update_submission_totals()
"""


def upgrade() -> None:
    op.create_table(
        "saved_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_saved_comments_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_comments")),
        sa.UniqueConstraint("owner_id", "text", name=op.f("uq_saved_comments_owner_id_text")),
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("brief", sa.Text(), nullable=False),
        sa.Column("links", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lesson_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_score", sa.Integer(), nullable=False),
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
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_assignments_class_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_class_id_due_at_id"),
        "assignments",
        ["class_id", "due_at", "id"],
        unique=False,
        postgresql_include=["posted_at"],
    )
    op.create_index(
        op.f("ix_assignments_class_id_posted_at_id"),
        "assignments",
        ["class_id", "posted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_class_id_unit_created_at_id"),
        "assignments",
        ["class_id", "unit", "created_at", "id"],
        unique=False,
        postgresql_include=["posted_at"],
    )
    op.create_index(
        op.f("ix_assignments_group_id_class_id"),
        "assignments",
        ["group_id", "class_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_assignments_remind_at"),
        "assignments",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_assignments_scheduled_at"),
        "assignments",
        ["scheduled_at"],
        unique=False,
        postgresql_where=sa.text("scheduled_at IS NOT NULL"),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unsubmitted",
                "submitted",
                "graded",
                "returned",
                "excused",
                name="submissionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("first_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("extended_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_open_question", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status = 'graded') = (score IS NOT NULL)",
            name=op.f("ck_submissions_scored_when_graded"),
        ),
        sa.CheckConstraint("score >= 0", name=op.f("ck_submissions_score_not_negative")),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_submissions_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_submissions_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_submissions_decided_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "assignment_id",
            "student_id",
            name=op.f("uq_submissions_assignment_id_student_id"),
            postgresql_include=["status", "score"],
        ),
    )
    op.create_index(
        op.f("ix_submissions_assignment_id"),
        "submissions",
        ["assignment_id"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_index(
        op.f("ix_submissions_remind_at"),
        "submissions",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_submissions_student_id"),
        "submissions",
        ["student_id"],
        unique=False,
        postgresql_where=sa.text("extended_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_submissions_student_id_assignment_id"),
        "submissions",
        ["student_id", "assignment_id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_table(
        "submission_totals",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_count", sa.Integer(), nullable=False),
        sa.Column("graded_count", sa.Integer(), nullable=False),
        sa.Column("returned_count", sa.Integer(), nullable=False),
        sa.Column("excused_count", sa.Integer(), nullable=False),
        sa.Column("score_sum", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_submission_totals_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assignment_id", name=op.f("pk_submission_totals")),
    )
    op.execute(CREATE_TOTALS_FUNCTION)
    op.execute(CREATE_TOTALS_TRIGGER)
    op.create_table(
        "private_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_private_comments_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_private_comments_submission_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_private_comments")),
    )
    op.create_index(
        op.f("ix_private_comments_submission_id_created_at_id"),
        "private_comments",
        ["submission_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "submission_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("return_comment", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_versions_submission_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submission_versions")),
        sa.UniqueConstraint(
            "submission_id", "revision", name=op.f("uq_submission_versions_submission_id_revision")
        ),
    )


def downgrade() -> None:
    op.drop_table("submission_versions")
    op.drop_table("private_comments")
    op.drop_table("submission_totals")
    op.drop_table("submissions")
    op.execute("DROP FUNCTION update_submission_totals")
    op.drop_table("assignments")
    op.drop_table("saved_comments")
