import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from rabiang.core.database import Base, create_database_engine
from rabiang.domains import import_domain_modules


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_database_engine(database_url, pool_size=1)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_domain_modules("models")
asyncio.run(main())
