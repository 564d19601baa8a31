"""Create `class_units`, and the triggers that write it."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"

# The columns of each table that a unit depends on.
SOURCE_COLUMNS = {
    "assignments": "unit, created_at, posted_at",
    "class_exams": "unit, created_at",
    "lesson_assignments": "unit, created_at",
}
# The lock makes each refresh see the work that the one before it committed. It is the
# organisation's, because one lock for each class could deadlock when work spans several classes.
CREATE_UNIT_FUNCTION = """
    CREATE FUNCTION refresh_class_unit(unit_class_id uuid, unit_name text) RETURNS void
    LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock(hashtextextended('units:' || org_id, 0))
        FROM classes WHERE id = unit_class_id;
        DELETE FROM class_units WHERE class_id = unit_class_id AND name = unit_name;
        WITH work AS NOT MATERIALIZED (
            SELECT class_id, unit, created_at, posted_at FROM assignments
            UNION ALL SELECT class_id, unit, created_at, created_at FROM class_exams
            UNION ALL SELECT class_id, unit, created_at, created_at FROM lesson_assignments
        )
        INSERT INTO class_units (
            class_id, name, first_created_at, first_visible_created_at, last_created_at
        )
        SELECT class_id, unit, min(created_at),
            min(created_at) FILTER (WHERE posted_at IS NOT NULL), max(created_at)
        FROM work WHERE class_id = unit_class_id AND unit = unit_name
        GROUP BY class_id, unit;
    END $$
"""
# OLD is null for an insert, and NEW is null for a delete.
CREATE_TRIGGER_FUNCTION = """
    CREATE FUNCTION refresh_class_units() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF TG_OP <> 'INSERT' AND OLD.unit IS DISTINCT FROM NEW.unit THEN
            PERFORM refresh_class_unit(OLD.class_id, OLD.unit);
        END IF;
        IF TG_OP <> 'DELETE' THEN
            PERFORM refresh_class_unit(NEW.class_id, NEW.unit);
        END IF;
        RETURN NULL;
    END $$
"""


def upgrade() -> None:
    op.create_table(
        "class_units",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("first_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_visible_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("class_id", "name", name=op.f("pk_class_units")),
    )
    op.create_index(
        op.f("ix_class_units_class_id_first_created_at_name"),
        "class_units",
        ["class_id", "first_created_at", "name"],
    )
    op.create_index(
        op.f("ix_class_units_class_id_first_visible_created_at_name"),
        "class_units",
        ["class_id", "first_visible_created_at", "name"],
    )
    op.create_index(
        op.f("ix_class_units_class_id_last_created_at"),
        "class_units",
        ["class_id", "last_created_at"],
    )
    op.execute(CREATE_UNIT_FUNCTION)
    op.execute(CREATE_TRIGGER_FUNCTION)
    for table_name, columns in SOURCE_COLUMNS.items():
        # Deferred to the commit, so that the holder of the lock waits for no row of work.
        op.execute(f"""
            CREATE CONSTRAINT TRIGGER refresh_class_units
            AFTER INSERT OR DELETE OR UPDATE OF {columns} ON {table_name}
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_class_units()
        """)
        op.execute(f"SELECT refresh_class_unit(class_id, unit) FROM {table_name}")


def downgrade() -> None:
    op.execute("DROP FUNCTION refresh_class_units CASCADE")
    op.execute("DROP FUNCTION refresh_class_unit")
    op.drop_table("class_units")
