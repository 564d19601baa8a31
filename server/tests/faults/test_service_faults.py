"""Two production API processes behind a proxy, with their own PostgreSQL and Redis, under load."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta
from types import SimpleNamespace

import httpx
import pytest
import socketio
from alembic import command
from sqlalchemy import func, select, update

from rabiang.app import create_app
from rabiang.core.clock import SystemClock
from rabiang.exams.models import ExamAttempt
from rabiang.organisations.models import OrganisationType, Role
from tests.faults.load import ChatClient, ExamClient, Load
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.chat import create_conversation, list_texts
from tests.support.classes import create_class
from tests.support.database import build_alembic_config
from tests.support.exams import build_questions, create_class_exam, start_attempt
from tests.support.members import create_organisation
from tests.support.postgres import run_postgres_cluster
from tests.support.processes import (
    build_api,
    build_celery,
    build_proxy,
    build_redis,
    build_server_env,
    require_programs,
    wait_until,
)
from tests.support.sockets import RecordingSocket

pytestmark = [pytest.mark.service_faults, require_programs("haproxy", "initdb", "redis-server")]

STUDENT_COUNT = 6
CHAT_MEMBER_COUNT = 3
QUESTION_COUNT = 32
SEND_COUNT_DURING_FAULT = 28


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("faults")
    async with AsyncExitStack() as stack:
        postgres = await stack.enter_async_context(run_postgres_cluster(directory))
        redis = await stack.enter_async_context(build_redis(directory))
        await asyncio.to_thread(command.upgrade, build_alembic_config(postgres.url), "head")
        redis_url = f"redis://127.0.0.1:{redis.port}"
        settings = create_test_settings(postgres.url, directory, redis_url=redis_url)
        env = build_server_env(settings)
        apis = [build_api(directory, env) for _ in range(2)]
        await asyncio.gather(*map(stack.enter_async_context, apis))
        proxy = await stack.enter_async_context(build_proxy(directory, apis))
        # This app runs in the test's process, to arrange and inspect the data.
        app = create_app(settings, create_memory_adapters(settings, SystemClock()))
        stack.push_async_callback(app.state.runtime.engine.dispose)
        yield SimpleNamespace(
            postgres=postgres,
            redis=redis,
            apis=apis,
            worker=build_celery(directory, env, "worker"),
            beat=build_celery(directory, env, "beat"),
            url=proxy.url,
            app=app,
            engine=app.state.runtime.engine,
        )


@pytest.fixture
async def load(deployment):
    await deployment.engine.dispose()
    school = await create_organisation(deployment.app, OrganisationType.SCHOOL)
    teachers = [await school.add_member(Role.TEACHER) for _ in range(CHAT_MEMBER_COUNT)]
    students = [await school.add_member(Role.STUDENT) for _ in range(STUDENT_COUNT)]
    school_class = await create_class(teachers[0], students)
    exam_id = await create_class_exam(teachers[0], school_class, build_questions(QUESTION_COUNT))
    group_id = await create_conversation(teachers[0], teachers[1:], "Staff")
    exam_clients = [
        ExamClient(deployment.url, student, await start_attempt(student, exam_id))
        for student in students
    ]
    chat_clients = [ChatClient(deployment.url, teacher, group_id) for teacher in teachers]
    # They connect together, so the round robin gives each API process at least one.
    connections = [asyncio.create_task(client.stay_connected()) for client in chat_clients]
    load = Load(exam_clients, chat_clients)
    yield load
    for connection in connections:
        connection.cancel()
    await asyncio.wait(connections)
    for client in load.clients:
        await client.http.aclose()


async def load_attempts(deployment, load):
    attempt_ids = [client.attempt_id for client in load.exam_clients]
    async with deployment.engine.connect() as connection:
        result = await connection.execute(
            select(ExamAttempt).where(ExamAttempt.id.in_(attempt_ids))
        )
    attempts_by_id = {str(attempt.id): attempt for attempt in result}
    return [attempts_by_id[attempt_id] for attempt_id in attempt_ids]


async def assert_recovered(deployment, load):
    """Clients catch up, receive new events again, and all that was acknowledged is stored once."""
    await load.wait_for_delivery()
    await load.send_values(QUESTION_COUNT - SEND_COUNT_DURING_FAULT)
    await load.wait_for_delivery()
    await deployment.engine.dispose()
    stored_answers = [attempt.answers for attempt in await load_attempts(deployment, load)]
    assert stored_answers == [client.acknowledged_values for client in load.exam_clients]
    reader = load.chat_clients[0]
    stored_texts = await list_texts(reader.member, reader.conversation_id, limit=100)
    assert sorted(stored_texts) == load.list_acknowledged_texts()


async def test_killed_api_process_loses_nothing(deployment, load):
    sending = await load.start_sending(SEND_COUNT_DURING_FAULT)

    await deployment.apis[0].kill_process()
    await asyncio.wait([sending])
    await deployment.apis[0].start_process()

    await sending
    await assert_recovered(deployment, load)


async def test_redis_outage_stops_no_write_and_loses_no_event(deployment, load):
    sending = await load.start_sending(SEND_COUNT_DURING_FAULT)

    await deployment.redis.kill_process()
    await asyncio.wait([sending])
    await deployment.redis.start_process()

    await sending
    await assert_recovered(deployment, load)


async def test_database_crash_loses_nothing(deployment, load):
    sending = await load.start_sending(SEND_COUNT_DURING_FAULT)

    await deployment.postgres.kill_process()
    await deployment.postgres.start_process()

    await sending
    await assert_recovered(deployment, load)


@pytest.fixture
async def stopped_database(deployment):
    await deployment.postgres.kill_process()
    yield
    await deployment.postgres.start_process()


@pytest.mark.usefixtures("stopped_database")
async def test_request_without_the_database_answers_503(deployment):
    async with httpx.AsyncClient(timeout=15) as client:
        # Each process first finds a broken pooled connection, and then fails to open a new one.
        responses = [await client.get(f"{deployment.url}/health") for _ in range(4)]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "service_unavailable")
    }


async def test_socket_without_the_database_is_refused(deployment, load, stopped_database):
    socket = RecordingSocket()
    socket.on("connect_error", lambda error: socket.record_event("connect_error", error))

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect_member(deployment.url, load.chat_clients[0].member)

    assert await socket.wait_for_event("connect_error") == {"message": "service_unavailable"}


async def test_sign_in_answers_503_until_redis_returns(deployment):
    body = {"email": "nobody@example.com", "password": "correct horse"}
    async with httpx.AsyncClient(base_url=deployment.apis[0].url, timeout=15) as client:
        await deployment.redis.kill_process()
        response_during_outage = await client.post("/auth/login", json=body)
        await deployment.redis.start_process()
        response_after_outage = await client.post("/auth/login", json=body)

    assert (response_during_outage.status_code, response_after_outage.status_code) == (503, 401)


async def expire_attempts(deployment, clients):
    async with deployment.engine.begin() as connection:
        await connection.execute(
            update(ExamAttempt)
            .where(ExamAttempt.id.in_([client.attempt_id for client in clients]))
            .values(deadline_at=func.now() - timedelta(minutes=5))
        )


async def wait_for_finished_count(deployment, load, expected_count):
    async def has_expected_count():
        attempts = await load_attempts(deployment, load)
        return sum(attempt.finished_at is not None for attempt in attempts) == expected_count

    await wait_until(has_expected_count)


async def test_attempts_that_expire_without_a_worker_finish_when_it_returns(deployment, load):
    async with deployment.beat, deployment.worker as worker:
        sending = await load.start_sending(QUESTION_COUNT)
        await worker.kill_process()
        await sending
        await expire_attempts(deployment, load.exam_clients)

        await worker.start_process()
        await wait_for_finished_count(deployment, load, STUDENT_COUNT)

    # The key is the first choice, which a client picks for every fourth question.
    scores = [attempt.score for attempt in await load_attempts(deployment, load)]
    assert scores == [25] * STUDENT_COUNT


async def test_worker_sweeps_again_after_redis_and_the_database_restart(deployment, load):
    async with deployment.beat, deployment.worker:
        await expire_attempts(deployment, load.exam_clients[:1])
        await wait_for_finished_count(deployment, load, 1)

        for service in (deployment.redis, deployment.postgres):
            await service.kill_process()
            await service.start_process()
        await deployment.engine.dispose()
        await expire_attempts(deployment, load.exam_clients[1:])

        await wait_for_finished_count(deployment, load, STUDENT_COUNT)
