import enum
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Dialect, Enum, MetaData, Text, Uuid, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from rabiang.core.connection_pool import FairConnectionPool
from rabiang.core.errors import ServiceUnavailableError

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
ThaiSortedText = Annotated[str, mapped_column(Text(collation="th-TH-x-icu"))]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: dict[Any, Any] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        list[str]: ARRAY(Text),
        # Stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values
        ),
    }


def build_asyncpg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def open_connection(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> object:
    """asyncpg reports an unreachable server as any `OSError`, such as a missing socket file."""
    try:
        return dialect.connect(*arguments, **options)
    except OSError as error:
        raise ServiceUnavailableError(
            f"cannot connect to the database: {error.strerror}"
        ) from error


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    # hide_parameters keeps users' data out of logged exceptions.
    engine = create_async_engine(
        build_asyncpg_url(database_url),
        poolclass=FairConnectionPool,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    return engine
