from contextlib import contextmanager
from datetime import datetime

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from rabiang.app import create_app
from rabiang.core.database import Base
from rabiang.organisations.models import OrganisationType, Role
from tests.support.adapters import ManualClock, create_memory_adapters, create_test_settings
from tests.support.classes import create_class
from tests.support.database import open_temporary_database
from tests.support.members import create_client, create_organisation
from tests.support.sockets import RecordingSocket, serve_app

START_TIME = datetime.fromisoformat("2027-01-11T02:00:00+00:00")  # Monday, 09:00 in Bangkok

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def session_app(tmp_path_factory):
    async with open_temporary_database() as database_url:
        settings = create_test_settings(database_url, tmp_path_factory.mktemp("files"))
        app = create_app(settings, create_memory_adapters(settings, ManualClock(START_TIME)))
        yield app
        await app.state.runtime.engine.dispose()


@pytest.fixture
async def app(session_app):
    """The real app with an empty database and reset adapters."""
    runtime = session_app.state.runtime
    deletions = "".join(
        f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
    )
    async with runtime.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {deletions} END $$")
    runtime.adapters.clock.time = START_TIME
    runtime.adapters.mail_sender.mails.clear()
    runtime.adapters.push_sender.pushes.clear()
    runtime.adapters.push_sender.tokens.clear()
    await runtime.adapters.rate_limit_storage.reset()
    return session_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def clock(runtime):
    return runtime.adapters.clock


@pytest.fixture
def mails(runtime):
    return runtime.adapters.mail_sender.mails


@pytest.fixture
def pushes(runtime):
    return runtime.adapters.push_sender.pushes


@pytest.fixture
def anonymous(app):
    return create_client(app)


@pytest.fixture
async def school(app):
    return await create_organisation(app, OrganisationType.SCHOOL)


@pytest.fixture
async def company(app):
    return await create_organisation(app, OrganisationType.WORK)


@pytest.fixture
async def admin(school):
    return await school.add_member(Role.ADMIN)


@pytest.fixture
async def teacher(school):
    return await school.add_member(Role.TEACHER)


@pytest.fixture
async def student(school):
    return await school.add_member(Role.STUDENT)


@pytest.fixture
async def outsider(app):
    """The admin of another school."""
    other_school = await create_organisation(app, OrganisationType.SCHOOL)
    return await other_school.add_member(Role.ADMIN)


@pytest.fixture
async def school_class(teacher, student):
    return await create_class(teacher, [student])


@pytest.fixture
def record_statements(runtime):
    """`with record_statements() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def collect_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        engine = runtime.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return collect_statements


@pytest.fixture(scope="session")
async def server_address(session_app):
    async with serve_app(session_app) as address:
        yield address


@pytest.fixture
async def connect_socket(server_address):
    sockets = []

    async def connect_member(member):
        socket = RecordingSocket()
        sockets.append(socket)
        await socket.connect_member(server_address, member)
        return socket

    yield connect_member
    for socket in sockets:
        await socket.disconnect()
