from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column


class ChangeTracked:
    """Columns of a table that an organisation's own system reads by cursor.

    Every insert and update sets `has_unnumbered_change`. The change feed assigns `change_number`
    only after that write has committed, so the numbers are independent of the commit order.
    A numbered row must never be deleted, because the next number follows the table's maximum.
    """

    has_unnumbered_change: Mapped[bool] = mapped_column(default=True, onupdate=True)
    change_number: Mapped[int] = mapped_column(BigInteger, default=0)


def build_change_indexes(table_name: str) -> tuple[Index, Index]:
    return (
        Index(f"ix_{table_name}_change_number", "org_id", "change_number"),
        Index(
            f"ix_{table_name}_unnumbered", "org_id", postgresql_where=text("has_unnumbered_change")
        ),
    )
