"""Create the tables of the classes domain."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("term_id", sa.Uuid(), nullable=False),
        sa.Column("homeroom_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(collation="th-TH-x-icu"), nullable=False),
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
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["homeroom_id"],
            ["homerooms.id"],
            name=op.f("fk_classes_homeroom_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_classes_org_id")),
        sa.ForeignKeyConstraint(["term_id"], ["terms.id"], name=op.f("fk_classes_term_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
    )
    op.create_index(op.f("ix_classes_org_id"), "classes", ["org_id"], unique=False)
    op.create_table(
        "class_members",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("teacher", "student", name="classrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_class_members_class_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_class_members_user_id")),
        sa.PrimaryKeyConstraint("class_id", "user_id", name=op.f("pk_class_members")),
    )
    op.create_index(op.f("ix_class_members_user_id"), "class_members", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("class_members")
    op.drop_table("classes")
