"""Checks that PostgreSQL and Redis answer, then creates and migrates the database."""

import asyncio
import sys

import asyncpg
import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.server.settings import REPOSITORY_ROOT, load_development_settings
from rabiang.core.settings import Settings


async def create_database(database_url: str) -> None:
    url = make_url(database_url)
    connection = await asyncpg.connect(url.set(database="postgres").render_as_string(False))
    try:
        if not await connection.fetchval(
            "SELECT 1 FROM pg_database WHERE datname=$1", url.database
        ):
            await connection.execute(f'CREATE DATABASE "{url.database}"')
    finally:
        await connection.close()


def prepare_services(settings: Settings) -> None:
    try:
        redis.Redis.from_url(settings.redis_url).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is required: start it or set REDIS_URL ({error})")
    try:
        asyncio.run(create_database(settings.database_url))
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"PostgreSQL is required: start it or set DATABASE_URL ({error})")
    command.upgrade(Config(REPOSITORY_ROOT / "server" / "alembic.ini"), "head")


if __name__ == "__main__":
    prepare_services(load_development_settings())
