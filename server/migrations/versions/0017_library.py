"""Create the tables of the library domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "library_categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="th-TH-x-icu"), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "globe",
                "calendar",
                "book",
                "graduation",
                "food",
                "bus",
                "shapes",
                "languages",
                "code",
                "telescope",
                "form",
                "document",
                "folder",
                "rules",
                "money",
                "health",
                "people",
                "chat",
                "mail",
                "news",
                "sport",
                "art",
                "work",
                "chart",
                "help",
                "app",
                "video",
                "music",
                "image",
                "safety",
                name="tileicon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tone",
            sa.Enum(
                "blue",
                "cyan",
                "green",
                "amber",
                "red",
                "pink",
                "purple",
                "indigo",
                "gray",
                name="tiletone",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_library_categories_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_categories")),
        sa.UniqueConstraint("org_id", "name", name=op.f("uq_library_categories_org_id_name")),
    )
    op.create_table(
        "library_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("pdf", "article", name="librarydocumentkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("plain_text", sa.Text(), nullable=False),
        sa.Column("search_title", sa.Text(), nullable=False),
        sa.Column("search_body", sa.Text(), nullable=False),
        sa.Column("title_grams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("body_grams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["library_categories.id"],
            name=op.f("fk_library_documents_category_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"],
            ["files.id"],
            name=op.f("fk_library_documents_file_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_library_documents_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_documents")),
    )
    op.create_index(
        op.f("ix_library_documents_category_id_updated_at_id"),
        "library_documents",
        ["category_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_library_documents_category_id"),
        "library_documents",
        ["category_id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_library_documents_deleted_at"),
        "library_documents",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_library_documents_file_id"), "library_documents", ["file_id"], unique=False
    )
    op.create_index(
        op.f("ix_library_documents_org_id_updated_at_id"),
        "library_documents",
        ["org_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_library_documents_search_body"),
        "library_documents",
        ["search_body"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_body": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_library_documents_title_grams"),
        "library_documents",
        ["title_grams"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_library_documents_body_grams"),
        "library_documents",
        ["body_grams"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_library_documents_search_title"),
        "library_documents",
        ["search_title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_table("library_documents")
    op.drop_table("library_categories")
