import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///rabiang")
ALEMBIC_INI = Path(__file__).parents[2] / "alembic.ini"


def build_database_url(database_name):
    return make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)


def build_alembic_config(database_url):
    return Config(ALEMBIC_INI, attributes={"database_url": database_url})


async def execute_on_server(statement):
    connection = await asyncpg.connect(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def open_temporary_database():
    """Yield the URL of a new database, built by the migrations, on DATABASE_URL's server."""
    name = f"rabiang_test_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {name}")
    try:
        await execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
        database_url = build_database_url(name)
        await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")
        yield database_url
    finally:
        await execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")
