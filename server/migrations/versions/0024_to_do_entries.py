"""Create `to_do_entries`, and the triggers that write it."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"

# Without this lock, a new assignment and a new student would miss each other's uncommitted row.
# Assignments share it. One lock for each class could deadlock, as both can span several classes.
CREATE_LOCK_KEY_FUNCTION = """
    CREATE FUNCTION get_to_do_lock_key(class_id uuid) RETURNS bigint LANGUAGE sql STABLE AS $$
        SELECT hashtextextended('to-do:' || org_id, 0) FROM classes WHERE id = class_id
    $$
"""
CREATE_ASSIGNMENT_FUNCTION = """
    CREATE FUNCTION copy_assignment_to_entries() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock_shared(get_to_do_lock_key(NEW.class_id));
        UPDATE to_do_entries SET class_due_at = NEW.due_at WHERE assignment_id = NEW.id;
        INSERT INTO to_do_entries (assignment_id, student_id, class_id, class_due_at)
        SELECT NEW.id, user_id, class_id, NEW.due_at FROM class_members
        WHERE class_id = NEW.class_id AND role = 'student'
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$
"""
CREATE_ASSIGNMENT_TRIGGER = """
    CREATE TRIGGER copy_assignment_to_entries
    AFTER INSERT OR UPDATE OF posted_at, due_at ON assignments
    FOR EACH ROW WHEN (NEW.posted_at IS NOT NULL) EXECUTE FUNCTION copy_assignment_to_entries()
"""
# FOR KEY SHARE skips an assignment that a concurrent transaction deletes.
CREATE_STUDENT_FUNCTION = """
    CREATE FUNCTION copy_student_to_entries() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        PERFORM pg_advisory_xact_lock(get_to_do_lock_key(NEW.class_id));
        INSERT INTO to_do_entries (assignment_id, student_id, class_id, class_due_at)
        SELECT id, NEW.user_id, class_id, due_at FROM assignments
        WHERE class_id = NEW.class_id AND posted_at IS NOT NULL
        FOR KEY SHARE
        ON CONFLICT DO NOTHING;
        RETURN NULL;
    END $$
"""
# Deferred to the commit, so that the holder of the lock waits for no other member's row.
CREATE_STUDENT_TRIGGER = """
    CREATE CONSTRAINT TRIGGER copy_student_to_entries
    AFTER INSERT OR UPDATE OF role ON class_members INITIALLY DEFERRED
    FOR EACH ROW WHEN (NEW.role = 'student') EXECUTE FUNCTION copy_student_to_entries()
"""
CREATE_SUBMISSION_FUNCTION = """
    CREATE FUNCTION copy_submission_to_entry() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        is_now_done boolean := NEW.status IN ('submitted', 'graded', 'excused');
    BEGIN
        UPDATE to_do_entries SET is_done = is_now_done, extended_due_at = NEW.extended_due_at
        WHERE assignment_id = NEW.assignment_id AND student_id = NEW.student_id
            AND (is_done, extended_due_at) IS DISTINCT FROM (is_now_done, NEW.extended_due_at);
        RETURN NULL;
    END $$
"""
CREATE_SUBMISSION_TRIGGER = """
    CREATE TRIGGER copy_submission_to_entry
    AFTER INSERT OR UPDATE OF status, extended_due_at ON submissions
    FOR EACH ROW EXECUTE FUNCTION copy_submission_to_entry()
"""
# The insert covers former students, and the updates fire the triggers.
BACKFILL_STATEMENTS = (
    """
    INSERT INTO to_do_entries (assignment_id, student_id, class_id, class_due_at)
    SELECT assignment_id, student_id, class_id, due_at
    FROM submissions JOIN assignments ON assignments.id = assignment_id
    WHERE posted_at IS NOT NULL
    """,
    "UPDATE assignments SET due_at = due_at",
    "UPDATE submissions SET extended_due_at = extended_due_at",
)


def upgrade() -> None:
    op.create_table(
        "to_do_entries",
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("class_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("extended_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_done", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column(
            "due_at",
            sa.DateTime(timezone=True),
            sa.Computed("GREATEST(class_due_at, extended_due_at)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"],
            ["assignments.id"],
            name=op.f("fk_to_do_entries_assignment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_to_do_entries_student_id")
        ),
        sa.PrimaryKeyConstraint("assignment_id", "student_id", name=op.f("pk_to_do_entries")),
    )
    op.create_index(
        op.f("ix_to_do_entries_student_id_class_id_is_done_due_at_assignment_id"),
        "to_do_entries",
        ["student_id", "class_id", "is_done", "due_at", "assignment_id"],
    )
    op.drop_index(op.f("ix_submissions_student_id"), "submissions")
    op.execute(CREATE_LOCK_KEY_FUNCTION)
    op.execute(CREATE_ASSIGNMENT_FUNCTION)
    op.execute(CREATE_ASSIGNMENT_TRIGGER)
    op.execute(CREATE_STUDENT_FUNCTION)
    op.execute(CREATE_STUDENT_TRIGGER)
    op.execute(CREATE_SUBMISSION_FUNCTION)
    op.execute(CREATE_SUBMISSION_TRIGGER)
    for statement in BACKFILL_STATEMENTS:
        op.execute(statement)


def downgrade() -> None:
    op.execute("DROP FUNCTION copy_submission_to_entry CASCADE")
    op.execute("DROP FUNCTION copy_student_to_entries CASCADE")
    op.execute("DROP FUNCTION copy_assignment_to_entries CASCADE")
    op.execute("DROP FUNCTION get_to_do_lock_key")
    op.create_index(
        op.f("ix_submissions_student_id"),
        "submissions",
        ["student_id"],
        postgresql_where=sa.text("extended_due_at IS NOT NULL"),
    )
    op.drop_table("to_do_entries")
