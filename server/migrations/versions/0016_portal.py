"""Create the tables of the portal domain."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "portal_sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_portal_sections_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portal_sections")),
    )
    op.create_index(op.f("ix_portal_sections_org_id"), "portal_sections", ["org_id"], unique=False)
    op.create_table(
        "portal_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("link", "app", "media", name="portalitemkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("opens_externally", sa.Boolean(), nullable=False),
        sa.Column("app_url", sa.Text(), nullable=True),
        sa.Column("ios_store_url", sa.Text(), nullable=True),
        sa.Column("android_store_url", sa.Text(), nullable=True),
        sa.Column(
            "media_type",
            sa.Enum(
                "video",
                "audio",
                "image",
                "pdf",
                name="portalmediatype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("media_file_id", sa.Uuid(), nullable=True),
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
        sa.Column("image_file_id", sa.Uuid(), nullable=True),
        sa.Column("audience_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("audience_levels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("audience_homeroom_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("show_from", sa.Date(), nullable=True),
        sa.Column("show_until", sa.Date(), nullable=True),
        sa.Column("is_featured", sa.Boolean(), nullable=False),
        sa.Column("notify_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["image_file_id"],
            ["files.id"],
            name=op.f("fk_portal_items_image_file_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["media_file_id"],
            ["files.id"],
            name=op.f("fk_portal_items_media_file_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_portal_items_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["portal_sections.id"],
            name=op.f("fk_portal_items_section_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portal_items")),
    )
    op.create_index(
        op.f("ix_portal_items_deleted_at"),
        "portal_items",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_portal_items_image_file_id"), "portal_items", ["image_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_portal_items_media_file_id"), "portal_items", ["media_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_portal_items_notify_at"),
        "portal_items",
        ["notify_at"],
        unique=False,
        postgresql_where=sa.text("notify_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_portal_items_org_id_position"),
        "portal_items",
        ["org_id", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_portal_items_section_id"), "portal_items", ["section_id"], unique=False
    )
    op.create_table(
        "portal_broken_link_reports",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["portal_items.id"],
            name=op.f("fk_portal_broken_link_reports_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_portal_broken_link_reports_user_id")
        ),
        sa.PrimaryKeyConstraint("item_id", "user_id", name=op.f("pk_portal_broken_link_reports")),
    )
    op.create_index(
        op.f("ix_portal_broken_link_reports_user_id"),
        "portal_broken_link_reports",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "portal_item_usages",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("favourited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["portal_items.id"],
            name=op.f("fk_portal_item_usages_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_portal_item_usages_user_id")
        ),
        sa.PrimaryKeyConstraint("item_id", "user_id", name=op.f("pk_portal_item_usages")),
    )
    op.create_index(
        op.f("ix_portal_item_usages_user_id"), "portal_item_usages", ["user_id"], unique=False
    )
    op.create_table(
        "portal_open_counts",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("open_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["portal_items.id"],
            name=op.f("fk_portal_open_counts_item_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "day", name=op.f("pk_portal_open_counts")),
    )


def downgrade() -> None:
    op.drop_table("portal_open_counts")
    op.drop_table("portal_item_usages")
    op.drop_table("portal_broken_link_reports")
    op.drop_table("portal_items")
    op.drop_table("portal_sections")
