"""Create the tables of the gradebook domain."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "entered_scores",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("is_excused", sa.Boolean(), nullable=False),
        sa.CheckConstraint("score >= 0", name=op.f("ck_entered_scores_score_not_negative")),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_entered_scores_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_entered_scores_student_id")
        ),
        sa.PrimaryKeyConstraint(
            "class_id", "item_id", "student_id", name=op.f("pk_entered_scores")
        ),
    )
    op.create_table(
        "grade_weightings",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("before_midterm", sa.Integer(), nullable=False),
        sa.Column("midterm", sa.Integer(), nullable=False),
        sa.Column("after_midterm", sa.Integer(), nullable=False),
        sa.Column("final", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "before_midterm + midterm + after_midterm + final = 100",
            name=op.f("ck_grade_weightings_total"),
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_grade_weightings_class_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("class_id", name=op.f("pk_grade_weightings")),
    )
    op.create_table(
        "report_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("term_id", sa.Uuid(), nullable=False),
        sa.Column("class_name", sa.Text(collation="th-TH-x-icu"), nullable=False),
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
        sa.Column("subject_code", sa.Text(), nullable=False),
        sa.Column("credits", sa.Numeric(precision=3, scale=1), nullable=True),
        sa.Column("hours", sa.Integer(), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column(
            "flag",
            sa.Enum("incomplete", "lowAttendance", name="resultflag", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("resit_score", sa.Integer(), nullable=True),
        sa.Column("aptitude_note", sa.Text(), nullable=False),
        sa.Column("attended_count", sa.Integer(), nullable=False),
        sa.Column("period_count", sa.Integer(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(score IS NULL) = (flag IS NOT NULL)", name=op.f("ck_report_entries_score_or_flag")
        ),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_report_entries_score_range")),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_report_entries_class_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_report_entries_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_report_entries_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_report_entries_teacher_id")
        ),
        sa.ForeignKeyConstraint(["term_id"], ["terms.id"], name=op.f("fk_report_entries_term_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_entries")),
        sa.UniqueConstraint(
            "class_id", "student_id", name=op.f("uq_report_entries_class_id_student_id")
        ),
    )
    op.create_index(
        op.f("ix_report_entries_org_id_student_id"),
        "report_entries",
        ["org_id", "student_id"],
        unique=False,
    )
    op.create_table(
        "score_columns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("max_score", sa.Integer(), nullable=False),
        sa.Column(
            "part",
            sa.Enum(
                "beforeMidterm",
                "midterm",
                "afterMidterm",
                "final",
                name="gradepart",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_score_columns_class_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_score_columns")),
    )
    op.create_index(op.f("ix_score_columns_class_id"), "score_columns", ["class_id"], unique=False)
    op.create_table(
        "term_results",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("term_score", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column(
            "flag",
            sa.Enum("incomplete", "lowAttendance", name="resultflag", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("resit_score", sa.Integer(), nullable=True),
        sa.Column("aptitude_note", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "term_score BETWEEN 0 AND 100", name=op.f("ck_term_results_term_score_range")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_term_results_class_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_term_results_student_id")
        ),
        sa.PrimaryKeyConstraint("class_id", "student_id", name=op.f("pk_term_results")),
    )
    op.create_table(
        "report_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("old_score", sa.Integer(), nullable=True),
        sa.Column(
            "old_flag",
            sa.Enum("incomplete", "lowAttendance", name="resultflag", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("old_resit_score", sa.Integer(), nullable=True),
        sa.Column("new_score", sa.Integer(), nullable=True),
        sa.Column(
            "new_flag",
            sa.Enum("incomplete", "lowAttendance", name="resultflag", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("new_resit_score", sa.Integer(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("corrected_by", sa.Uuid(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["corrected_by"], ["users.id"], name=op.f("fk_report_corrections_corrected_by")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_report_corrections_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_report_corrections_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_corrections")),
    )
    op.create_index(
        op.f("ix_report_corrections_class_id_corrected_at_id"),
        "report_corrections",
        ["class_id", "corrected_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("report_corrections")
    op.drop_table("term_results")
    op.drop_table("score_columns")
    op.drop_table("report_entries")
    op.drop_table("grade_weightings")
    op.drop_table("entered_scores")
