"""The operator's command: `python -m rabiang.content.publishers approve <organisation id>`."""

import argparse
import asyncio
import sys
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rabiang.content.models import ContentPublisher
from rabiang.core.database import create_database_engine
from rabiang.core.errors import NotFoundError
from rabiang.core.settings import Settings
from rabiang.organisations.models import Organisation, OrganisationType


async def set_publisher_approval(session: AsyncSession, org_id: UUID, *, is_approved: bool) -> None:
    organisation = await session.get(Organisation, org_id)
    if organisation is None or organisation.type is not OrganisationType.SCHOOL:
        raise NotFoundError(f"no school has org_id={org_id}")
    if is_approved:
        await session.execute(
            insert(ContentPublisher)
            .values(org_id=org_id, approved_at=func.now())
            .on_conflict_do_nothing()
        )
    else:
        await session.execute(delete(ContentPublisher).where(ContentPublisher.org_id == org_id))


async def describe_publishers(session: AsyncSession) -> str:
    rows = await session.execute(
        select(Organisation.id, Organisation.name)
        .join(ContentPublisher, ContentPublisher.org_id == Organisation.id)
        .order_by(ContentPublisher.approved_at)
    )
    return "".join(["Approved publishers:\n", *(f"  {row.id}  {row.name}\n" for row in rows)])


def parse_arguments(arguments: list[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Choose whose lessons every school sees.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list")
    for command in ("approve", "revoke"):
        commands.add_parser(command).add_argument("org_id", type=UUID)
    return parser.parse_args(arguments)


async def run_command(database_url: str, arguments: argparse.Namespace) -> str:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as session, session.begin():
            if arguments.command != "list":
                is_approved = arguments.command == "approve"
                await set_publisher_approval(session, arguments.org_id, is_approved=is_approved)
            return await describe_publishers(session)
    finally:
        await engine.dispose()


if __name__ == "__main__":
    parsed_arguments = parse_arguments(sys.argv[1:])
    try:
        sys.stdout.write(asyncio.run(run_command(Settings().database_url, parsed_arguments)))
    except NotFoundError as error:
        sys.exit(str(error))
