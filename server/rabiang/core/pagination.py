from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cached_property
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rabiang.core.errors import CoreErrorCode, InvalidInputError
from rabiang.core.schemas import ApiModel

Item = TypeVar("Item")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
SortKey = Sequence[SQLColumnExpression[Any]]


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


class PagedStatement:
    """A statement that is read in keyset pages. Built at module level, it is compiled once.

    `sort_key` must be unique and non-null: end it with the primary key. Its values are appended
    to each row, so read rows by attribute.
    """

    def __init__(
        self, statement: AnySelect, sort_key: SortKey, *, descending: bool = False
    ) -> None:
        self.sort_key = sort_key
        self.descending = descending
        self.labels: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
        ]
        ordering = [label.desc() if descending else label.asc() for label in self.labels]
        self.first_page = (
            statement.add_columns(*self.labels).order_by(*ordering).limit(bindparam("row_limit"))
        )

    @cached_property
    def later_page(self) -> AnySelect:
        key = tuple_(*self.sort_key)
        boundary = tuple_(*(bindparam(label.name, type_=label.type) for label in self.labels))
        return self.first_page.where(key < boundary if self.descending else key > boundary)

    def get_statement(self, has_cursor: bool) -> AnySelect:
        return self.later_page if has_cursor else self.first_page

    async def fetch_page(
        self, executor: AsyncSession | AsyncConnection, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return one page and the cursor of the next. `parameters` bind the statement's own."""
        if query.cursor:
            values = decode_cursor(query.cursor, [label.type.python_type for label in self.labels])
            parameters.update(zip((label.name for label in self.labels), values, strict=True))
        statement = self.get_statement(bool(query.cursor))
        rows = (
            await executor.execute(statement, {**parameters, "row_limit": query.limit + 1})
        ).all()
        if len(rows) <= query.limit:
            return rows, None
        last_key = list(rows[query.limit - 1][-len(self.labels) :])
        return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Read one page of a statement that is built for each request."""
    paged_statement = PagedStatement(statement, sort_key, descending=descending)
    return await paged_statement.fetch_page(session, query)
