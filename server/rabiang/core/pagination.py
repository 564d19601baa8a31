from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from rabiang.core.errors import CoreErrorCode, InvalidInputError
from rabiang.core.schemas import ApiModel

Item = TypeVar("Item")


class PageQuery(ApiModel):
    """Query parameters of a list. A list with filters subclasses it."""

    cursor: str | None = Field(default=None, max_length=2_000)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def decode_cursor(cursor: str, value_types: list[type]) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT, "cursor was not issued by this list", field="cursor"
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one keyset page of `statement` and the cursor of the next page.

    `sort_key` must be unique and non-null: end it with the primary key. Its values are appended
    to each row, so read rows by attribute.
    """
    labels: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if query.cursor:
        values = decode_cursor(query.cursor, [label.type.python_type for label in labels])
        boundary = tuple_(*map(literal, values, (label.type for label in labels)))
        key = tuple_(*sort_key)
        statement = statement.where(key < boundary if descending else key > boundary)
    ordering = [label.desc() if descending else label.asc() for label in labels]
    statement = statement.add_columns(*labels).order_by(*ordering).limit(query.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= query.limit:
        return rows, None
    last_key = list(rows[query.limit - 1][-len(labels) :])
    return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()
