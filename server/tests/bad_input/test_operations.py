"""Drives every operation and socket event with generated input, on the demo organisations.

`FUZZ_DEPTH=10 FUZZ_SEED=2 pytest tests/bad_input` runs a longer search with other inputs.
"""

import json
import os
import re
from contextlib import AsyncExitStack
from types import SimpleNamespace
from uuid import uuid4

import pytest
from starlette.datastructures import Headers

from dev.server.adapters import OffsetClock
from dev.server.seed.demo import DemoPerson
from dev.server.seed.runner import seed_demo
from rabiang.app import create_app
from rabiang.sweeps import run_sweeps
from tests.bad_input.fuzzer import API_KEY_LOGIN, LOGINS, NEW_ID_NAMES, Call, Fuzzer
from tests.bad_input.operations import SOCKET_METHOD, UUID_PLACEHOLDER, list_operations
from tests.bad_input.record_ids import load_record_ids
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.database import open_temporary_database
from tests.support.sockets import RecordingSocket, serve_app

DEPTH = int(os.environ.get("FUZZ_DEPTH", "1"))
RANDOM_SEED = int(os.environ.get("FUZZ_SEED", "1"))
MIN_REACHED_FRACTION = 0.75
# Committing these would take access away from the members who read afterwards.
ACCESS_CHANGING_PATH = re.compile(r"^/auth|^/me/|/role$|/archive$|/rollover$|/school-logins/")


class RequestRecorder:
    """Records the requests that seed the demo. They satisfy rules that no schema states."""

    def __init__(self, app, requests):
        self.app = app
        self.requests = requests

    async def __call__(self, scope, receive, send):
        content = bytearray()

        async def record_message():
            message = await receive()
            content.extend(message.get("body", b""))
            return message

        await self.app(scope, record_message, send)
        if Headers(scope=scope).get("content-type") == "application/json":
            self.requests.append((scope, content))


def list_seed_calls(requests, operations, people):
    operations_by_name = {operation.name: operation for operation in operations}
    logins = {person.client.headers["authorization"]: login for login, person in people.items()}
    calls = []
    for scope, content in requests:
        if login := logins.get(Headers(scope=scope).get("authorization")):
            body = json.loads(content)
            body |= {name: UUID_PLACEHOLDER for name in NEW_ID_NAMES if name in body}
            call_input = {"path": scope["path_params"], "query": {}, "body": body}
            calls.append(Call(operations_by_name[scope["route"].name], login, call_input))
    return calls


async def create_api_key_holder(app, admin):
    key = await admin.call_api("POST", "/api-keys", {"id": str(uuid4()), "name": "Fuzzer"})
    return DemoPerson(app, admin.org_id, admin.user_id, key["secret"])


@pytest.fixture(scope="module")
def operations():
    """Reads come first, because they find the records that each member may use."""
    return sorted(list_operations(), key=lambda operation: operation.method != "GET")


@pytest.fixture(scope="module")
async def fuzzer(operations, tmp_path_factory):
    """A fuzzer that has sent its inputs to every HTTP operation, and has committed none."""
    async with AsyncExitStack() as stack:
        database_url = await stack.enter_async_context(open_temporary_database())
        settings = create_test_settings(database_url, tmp_path_factory.mktemp("files"))
        clock = OffsetClock()
        app = create_app(settings, create_memory_adapters(settings, clock))
        runtime = app.state.runtime
        stack.push_async_callback(runtime.engine.dispose)
        requests = []
        app.add_middleware(RequestRecorder, requests=requests)
        people = (await seed_demo(app, clock)).people
        people[API_KEY_LOGIN] = await create_api_key_holder(app, people["owner"])
        record_ids = await load_record_ids(runtime.engine)
        fuzzer = Fuzzer(app, people, record_ids, RANDOM_SEED, DEPTH)
        for call in list_seed_calls(requests, operations, people):
            fuzzer.add_known_call(call)
        with fuzzer.roll_back_commits():
            for operation in operations:
                if operation.method != SOCKET_METHOD:
                    await fuzzer.fuzz_operation(operation)
        yield fuzzer


@pytest.fixture
async def sockets(fuzzer):
    async with serve_app(fuzzer.app) as address:
        for login in LOGINS:
            person = fuzzer.people[login]
            token = person.client.headers["authorization"].removeprefix("Bearer ")
            member = SimpleNamespace(token=token, org_id=person.org_id)
            fuzzer.sockets[login] = RecordingSocket()
            await fuzzer.sockets[login].connect_member(address, member)
        yield
        for socket in fuzzer.sockets.values():
            await socket.disconnect()


def take_faults(fuzzer):
    faults, fuzzer.faults = fuzzer.faults, {}
    return "\n".join(f"{key}: {description}" for key, description in faults.items())


def test_no_request_causes_a_server_error(fuzzer):
    faults = take_faults(fuzzer)

    assert not faults, faults


def test_inputs_get_past_validation_and_access_checks(fuzzer, operations):
    missed_names = [item.name for item in operations if item not in fuzzer.reached_operations]

    assert len(missed_names) <= len(operations) * (1 - MIN_REACHED_FRACTION), missed_names


@pytest.mark.usefixtures("sockets")
async def test_no_socket_event_causes_a_server_error(fuzzer, operations):
    for operation in operations:
        if operation.method == SOCKET_METHOD:
            await fuzzer.fuzz_operation(operation)

    faults = take_faults(fuzzer)
    assert not faults, faults


async def test_stored_extreme_values_break_no_read_or_sweep(fuzzer, operations):
    reads = [operation for operation in operations if operation.method == "GET"]
    writes = [
        operation
        for operation in operations
        if operation.method in ("POST", "PUT", "PATCH")
        and not ACCESS_CHANGING_PATH.search(operation.path)
    ]

    for _ in range(2 * DEPTH):
        for operation in [*writes, *reads]:
            await fuzzer.repeat_accepted_call(operation)
        await run_sweeps(fuzzer.runtime)

    faults = take_faults(fuzzer)
    assert not faults, faults
