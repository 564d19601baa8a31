"""Runs the commands of docs/backup.md."""

import os
import re
from contextlib import asynccontextmanager
from dataclasses import replace
from uuid import uuid4

import pytest

from rabiang.app import create_app
from rabiang.core.clock import SystemClock
from rabiang.organisations.models import OrganisationType, Role
from rabiang.production import create_file_storage
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.classes import create_class
from tests.support.database import build_database_url, execute_on_server, open_temporary_database
from tests.support.exams import build_answers, create_class_exam, get_score, sit_exam
from tests.support.members import MemberClient, create_organisation
from tests.support.processes import SERVER_DIRECTORY, require_programs, run_program
from tests.support.seaweedfs import SeaweedProcess

pytestmark = require_programs("pg_dump", "rclone")


async def run_documented_commands(heading, **variables):
    page = (SERVER_DIRECTORY.parent / "docs" / "backup.md").read_text()
    script = re.search(rf"^## {heading}\n.*?```sh\n(.*?)```", page, re.DOTALL | re.MULTILINE)[1]
    # rclone would apply the machine's own AWS settings to the test's server.
    env = {name: value for name, value in os.environ.items() if not name.startswith("AWS_")}
    env |= {name: str(value) for name, value in variables.items()}
    await run_program("sh", "-euc", script, env=env)


@asynccontextmanager
async def open_app(settings):
    adapters = create_memory_adapters(settings, SystemClock())
    app = create_app(settings, replace(adapters, file_storage=create_file_storage(settings)))
    try:
        yield app
    finally:
        await app.state.runtime.engine.dispose()


@pytest.fixture
async def empty_database_url():
    name = f"rabiang_test_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {name}")
    yield build_database_url(name)
    await execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(params=["disk", pytest.param("s3", marks=require_programs("weed"))])
async def restore_target(request, tmp_path):
    """The new storage: its settings, and the variables that name it to rclone."""
    if request.param == "disk":
        yield {}, {"FILES": tmp_path / "restored"}
        return
    async with SeaweedProcess(tmp_path) as seaweed:
        s3_settings = seaweed.s3_settings
        yield (
            s3_settings,
            {
                "FILES": f"s3:{s3_settings['s3_bucket']}",
                "RCLONE_CONFIG_S3_TYPE": "s3",
                "RCLONE_CONFIG_S3_PROVIDER": "SeaweedFS",
                "RCLONE_CONFIG_S3_ENDPOINT": s3_settings["s3_endpoint"],
                "RCLONE_CONFIG_S3_ACCESS_KEY_ID": s3_settings["s3_access_key_id"],
                "RCLONE_CONFIG_S3_SECRET_ACCESS_KEY": s3_settings["s3_secret_access_key"],
            },
        )


async def test_restored_server_has_the_sessions_scores_and_files(
    empty_database_url, restore_target, tmp_path
):
    async with open_temporary_database() as database_url:
        settings = create_test_settings(database_url, tmp_path / "original")
        async with open_app(settings) as app:
            school = await create_organisation(app, OrganisationType.SCHOOL)
            teacher = await school.add_member(Role.TEACHER)
            student = await school.add_member(Role.STUDENT)
            exam_id = await create_class_exam(teacher, await create_class(teacher, [student]))
            attempt_id = await sit_exam(student, exam_id, build_answers(7, 10))
            file = await student.upload_file("homework.txt", "การบ้าน".encode())
            await run_documented_commands(
                "Back up",
                DATABASE_URL=database_url,
                FILES=settings.storage_directory,
                BACKUP=tmp_path / "backup",
            )
    storage_settings, storage_variables = restore_target

    await run_documented_commands(
        "Restore", DATABASE_URL=empty_database_url, BACKUP=tmp_path / "backup", **storage_variables
    )

    restored_settings = create_test_settings(
        empty_database_url,
        tmp_path / "restored",
        secret_key=settings.secret_key,
        **storage_settings,
    )
    async with open_app(restored_settings) as app:
        student = MemberClient(app, student.org_id, student.user_id, student.token)
        assert await get_score(student, attempt_id) == 70
        assert (await student.root.get(file["url"])).text == "การบ้าน"
