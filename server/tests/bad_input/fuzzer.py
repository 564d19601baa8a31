"""Sends generated and mutated inputs to each operation, as the demo's members."""

import json
import re
from collections import defaultdict
from contextlib import contextmanager
from dataclasses import dataclass, replace
from random import Random
from unittest.mock import patch
from urllib.parse import quote
from uuid import uuid4

from sqlalchemy import event

from tests.bad_input.mutations import FILE_CONTENTS, UNRELATED_ID_PLACEHOLDER, iterate_mutations
from tests.bad_input.operations import SOCKET_METHOD, UUID_PLACEHOLDER, Operation, generate_inputs
from tests.bad_input.record_ids import get_noun
from tests.support.sockets import EVENT_TIMEOUT_SECONDS

# Each count is for one operation, and is multiplied by the fuzzer's `depth`.
GENERATED_INPUT_COUNT = 5
SEARCH_REQUEST_COUNT = 40
MUTATION_COUNT = 25
NEW_ID_NAMES = ("id", "clientId")
LOGINS = ("admin", "teacher", "student", "editor", "owner", "manager", "member")
API_KEY_LOGIN = "integration"


@dataclass(frozen=True)
class Call:
    operation: Operation
    login: str
    input: dict


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


def list_form_fields(fields):
    """Return (name, bytes) pairs, with one pair for each item of a list."""
    return [
        (name, encode_text(item))
        for name, value in fields.items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    ]


def build_url(call):
    segments = {name: quote(encode_text(value), "") for name, value in call.input["path"].items()}
    query = "&".join(
        f"{name}={quote(value, '')}" for name, value in list_form_fields(call.input["query"])
    )
    return f"{call.operation.path.format(**segments)}?{query}"


def build_body_arguments(call):
    if "body" not in call.input:
        return {}
    body = call.input["body"]
    if not call.operation.is_multipart:
        return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
    parts = {name: (None, value) for name, value in list_form_fields(body)}
    return {"files": {**parts, "file": (body["file"], FILE_CONTENTS[body["file"]])}}


def get_resource_path(operation):
    """Return the path up to its first record id: /orgs/{orgId}/classes/{classId}."""
    match = re.match(r"/orgs/{orgId}/.*?}", operation.path)
    return match[0] if match else operation.path


class Fuzzer:
    def __init__(self, app, people, record_ids, random_seed, depth):
        self.app = app
        self.runtime = app.state.runtime
        self.people = people
        self.sockets = {}
        self.record_ids = record_ids
        self.random_seed = random_seed
        self.depth = depth
        self.random = Random(random_seed)
        self.accepted_calls = defaultdict(list)
        self.accepted_calls_by_resource = defaultdict(list)
        # Operations whose own rules ran: they accepted a call or refused it with 409.
        self.reached_operations = set()
        self.faults = {}

    @contextmanager
    def roll_back_commits(self):
        """Keep the data unchanged, so that one call does not remove what the next one needs."""

        def roll_back(connection):
            connection.connection.dbapi_connection.rollback()

        event.listen(self.runtime.engine.sync_engine, "commit", roll_back)
        try:
            # A file's bytes are deleted after the commit, which here leaves its row in place.
            with patch.object(self.runtime.adapters.file_storage, "delete_file"):
                yield
        finally:
            event.remove(self.runtime.engine.sync_engine, "commit", roll_back)

    async def request_status(self, call):
        if call.operation.method == SOCKET_METHOD:
            acknowledgement = await self.sockets[call.login].call(
                call.operation.name, call.input["body"], timeout=EVENT_TIMEOUT_SECONDS
            )
            return acknowledgement.get("status", 200)
        response = await self.people[call.login].client.request(
            call.operation.method, build_url(call), **build_body_arguments(call)
        )
        return response.status_code

    async def send_call(self, call, is_valid=False):
        """Return whether the server accepted `call`, and record a fault."""
        await self.runtime.adapters.rate_limit_storage.reset()
        try:
            status_code = await self.request_status(call)
            if status_code >= 500 or (is_valid and status_code == 422):
                raise AssertionError(f"status_code={status_code}")
        except Exception as error:
            key = f"{call.operation.name}: {type(error).__name__}"
            self.faults.setdefault(key, f"{error!r:.300} as {call.login} for {call.input!a:.600}")
            return False
        if status_code < 400 or status_code == 409:
            self.reached_operations.add(call.operation)
        if status_code < 400:
            self.accepted_calls[call.operation].append(call)
        return status_code < 400

    def fill_ids(self, value, login, name=""):
        if isinstance(value, dict):
            return {key: self.fill_ids(item, login, key) for key, item in value.items()}
        if isinstance(value, list):
            return [self.fill_ids(item, login, name) for item in value]
        if value == UNRELATED_ID_PLACEHOLDER:
            return self.random.choice(self.record_ids[get_noun("loginSessionId")])
        if value != UUID_PLACEHOLDER:
            return value
        if name == "orgId":
            return self.people[login].org_id
        if name in NEW_ID_NAMES:
            return str(uuid4())
        noun = get_noun(name) if get_noun(name) in self.record_ids else get_noun("userId")
        return self.random.choice(self.record_ids[noun])

    def build_call(self, operation, generated_input):
        """Usually take the caller and the record from an accepted call on the same resource."""
        needs_api_key = operation.path.startswith("/integration/")
        login = API_KEY_LOGIN if needs_api_key else self.random.choice(LOGINS)
        path = generated_input["path"]
        related_calls = self.accepted_calls_by_resource[get_resource_path(operation)]
        if related_calls and self.random.random() < 0.8:
            related_call = self.random.choice(related_calls)
            login = related_call.login
            path = {name: related_call.input["path"].get(name, path[name]) for name in path}
        return Call(operation, login, self.fill_ids({**generated_input, "path": path}, login))

    def add_known_call(self, call):
        self.accepted_calls_by_resource[get_resource_path(call.operation)].append(call)

    async def find_accepted_calls(self, operation):
        inputs = generate_inputs(operation, GENERATED_INPUT_COUNT * self.depth, self.random_seed)
        known_calls = [
            call
            for call in self.accepted_calls_by_resource[get_resource_path(operation)]
            if call.operation is operation
        ]
        accepted_calls = []
        for call in self.sample_items(known_calls, 2 * self.depth):
            call = replace(call, input=self.fill_ids(call.input, call.login))
            if await self.send_call(call):
                accepted_calls.append(call)
        for index in range(SEARCH_REQUEST_COUNT * self.depth):
            if index >= len(inputs) and len(accepted_calls) >= self.depth:
                break
            call = self.build_call(operation, inputs[index % len(inputs)])
            if await self.send_call(call):
                accepted_calls.append(call)
                self.add_known_call(call)
        return accepted_calls or [self.build_call(operation, inputs[0])]

    def sample_items(self, items, max_count):
        return self.random.sample(items, min(len(items), max_count))

    async def fuzz_operation(self, operation):
        base_calls = (await self.find_accepted_calls(operation))[: self.depth]
        mutated_calls = [
            replace(call, input=mutation)
            for call in base_calls
            for mutation in iterate_mutations(operation.input_schema, call.input)
            if mutation["path"].get("orgId") == call.input["path"].get("orgId")
        ]
        for call in self.sample_items(mutated_calls, MUTATION_COUNT * self.depth):
            await self.send_call(replace(call, input=self.fill_ids(call.input, call.login)))

    async def repeat_accepted_call(self, operation):
        for call in self.sample_items(self.accepted_calls[operation], 1):
            # A read that turns invalid has overflowed on a stored value.
            await self.send_call(call, is_valid=operation.method == "GET")
