"""Keyset pages over several sources, each of which stops after one page of its own rows.

PostgreSQL does not push a limit into a union or a join, so it would read and sort all of the work.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, SQLColumnExpression, Tuple, bindparam, select, tuple_

from rabiang.classes.parameters import Parameters
from rabiang.core.pagination import AnyRow, AnySelect
from rabiang.core.schemas import MAX_YEAR, MIN_YEAR

AFTER_ALL_TIMES = datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC)
BEFORE_ALL_TIMES = datetime(MIN_YEAR - 1, 1, 1, tzinfo=UTC)
ANY_ID = UUID(int=0)
# `PagedStatement` binds this and the `sort_key_<index>` parameters.
ROW_LIMIT = bindparam("row_limit", type_=Integer)


def build_boundary(*sort_key: SQLColumnExpression[Any]) -> Tuple:
    """The cursor's values for the first columns of the page's sort key."""
    types = (column.type for column in tuple_(*sort_key))
    return tuple_(
        *(bindparam(f"sort_key_{index}", type_=type_) for index, type_ in enumerate(types))
    )


def bind_first_boundary(*values: object) -> Parameters:
    """The boundary of the first page, which sorts before every row. A cursor replaces it."""
    return {f"sort_key_{index}": value for index, value in enumerate(values)}


def sort_and_limit(
    source: AnySelect, *sort_key: SQLColumnExpression[Any], descending: bool
) -> AnySelect:
    ordering = (column.desc() if descending else column for column in sort_key)
    # A known limit makes a custom plan look cheaper, so PostgreSQL would plan every execution.
    return source.order_by(*ordering).limit(select(ROW_LIMIT).scalar_subquery())


def limit_to_page(
    source: AnySelect, *sort_key: SQLColumnExpression[Any], constant_count: int = 0
) -> AnySelect:
    """Keep one descending page. The first `constant_count` key columns are equal in all rows."""
    after_cursor = source.where(tuple_(*sort_key) < build_boundary(*sort_key))
    return sort_and_limit(after_cursor, *sort_key[constant_count:], descending=True)


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Faster than `Row._asdict`, which looks up each column of each row by name."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]
