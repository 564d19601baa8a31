from uuid import uuid4

import pytest

from rabiang.content.publishers import parse_arguments, run_command
from rabiang.core.errors import NotFoundError
from tests.support.content import approve_publisher, list_titles

REPORT = {"reason": "incorrect", "note": "ข้อ 2 ผิด"}


def run_publisher_command(runtime, *arguments):
    return run_command(runtime.settings.database_url, parse_arguments(list(map(str, arguments))))


async def test_approve_command_shares_the_schools_lessons(runtime, school, lesson, outsider):
    output = await run_publisher_command(runtime, "approve", school.id)

    assert str(school.id) in output
    assert await list_titles(outsider) == [lesson["title"]]


async def test_revoke_command_hides_them_again(runtime, school, lesson, outsider):
    await approve_publisher(runtime, school.id)

    await run_publisher_command(runtime, "revoke", school.id)

    assert await list_titles(outsider) == []


async def test_command_refuses_an_unknown_organisation(runtime):
    with pytest.raises(NotFoundError):
        await run_publisher_command(runtime, "approve", uuid4())


async def test_report_reaches_only_the_publisher(runtime, school, editor, lesson, outsider):
    await approve_publisher(runtime, school.id)

    await outsider.post(f"/lessons/{lesson['id']}/reports", json=REPORT)

    reports = (await editor.get("/content-reports")).json()["items"]
    assert [report["note"] for report in reports] == [REPORT["note"]]
    assert (await outsider.get("/content-reports")).json()["items"] == []


async def test_repeated_report_is_stored_and_announced_once(editor, student, lesson, pushes):
    for _ in range(2):
        await student.post(f"/lessons/{lesson['id']}/reports", json=REPORT)

    assert (await editor.get("/content-workspace")).json()["openReportCount"] == 1
    assert len(pushes) == 1


@pytest.fixture
async def resolve_url(editor, student, lesson):
    await student.post(f"/lessons/{lesson['id']}/reports", json=REPORT)
    [report] = (await editor.get("/content-reports")).json()["items"]
    return f"/content-reports/{report['id']}/resolve"


async def test_resolved_report_leaves_the_list(editor, resolve_url):
    await editor.post(resolve_url)

    assert (await editor.get("/content-reports")).json()["items"] == []


async def test_another_school_cannot_resolve_a_report(outsider, resolve_url):
    assert (await outsider.post(resolve_url)).status_code == 404
