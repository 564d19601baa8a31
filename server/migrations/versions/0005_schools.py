"""Create the tables of the schools domain."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "activation_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("issuer_id", sa.Uuid(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issuer_id"], ["users.id"], name=op.f("fk_activation_codes_issuer_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_activation_codes_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_activation_codes_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activation_codes")),
    )
    op.create_index(
        op.f("ix_activation_codes_org_id"), "activation_codes", ["org_id"], unique=False
    )
    op.create_index(
        op.f("ix_activation_codes_student_id"), "activation_codes", ["student_id"], unique=False
    )
    op.create_table(
        "homerooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("academic_year", sa.Integer(), nullable=False),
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
        sa.Column("room_number", sa.Integer(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_homerooms_org_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["users.id"], name=op.f("fk_homerooms_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homerooms")),
        sa.UniqueConstraint(
            "org_id",
            "academic_year",
            "level",
            "room_number",
            name=op.f("uq_homerooms_org_id_academic_year_level_room_number"),
        ),
    )
    op.create_table(
        "school_codes",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_school_codes_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_school_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_school_codes_code")),
    )
    op.create_table(
        "student_records",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("student_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_student_records_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_student_records_student_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "student_id", name=op.f("pk_student_records")),
        sa.UniqueConstraint(
            "org_id", "student_code", name=op.f("uq_student_records_org_id_student_code")
        ),
    )
    op.create_table(
        "terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("academic_year", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("end_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_terms_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terms")),
        sa.UniqueConstraint(
            "org_id", "academic_year", "number", name=op.f("uq_terms_org_id_academic_year_number")
        ),
    )
    op.create_table(
        "enrolments",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("academic_year", sa.Integer(), nullable=False),
        sa.Column("homeroom_id", sa.Uuid(), nullable=False),
        sa.Column("roll_number", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["homeroom_id"], ["homerooms.id"], name=op.f("fk_enrolments_homeroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_enrolments_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_enrolments_student_id")
        ),
        sa.PrimaryKeyConstraint(
            "org_id", "student_id", "academic_year", name=op.f("pk_enrolments")
        ),
    )
    op.create_index(op.f("ix_enrolments_homeroom_id"), "enrolments", ["homeroom_id"], unique=False)
    op.create_index(
        op.f("ix_student_records_student_code"),
        "student_records",
        ["student_code"],
        postgresql_using="gin",
        postgresql_ops={"student_code": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("enrolments")
    op.drop_table("terms")
    op.drop_table("student_records")
    op.drop_table("school_codes")
    op.drop_table("homerooms")
    op.drop_table("activation_codes")
