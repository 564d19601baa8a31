import pytest

from rabiang.exams.importing.limits import MAX_LINE_COUNT, MAX_TEXT_BYTES
from rabiang.organisations.models import Role

PAPER = "1. 1 + 1\nก. 1\nข. 2\nเฉลย: ข".encode()


async def post_file(member, content):
    return await member.post("/question-imports/preview", files={"file": ("paper.txt", content)})


@pytest.mark.parametrize("role", [Role.TEACHER, Role.EDITOR])
async def test_author_gets_the_questions(school, role):
    response = await post_file(await school.add_member(role), PAPER)

    [question] = response.json()["questions"]
    assert (question["q"], question["choices"], question["answerIndex"]) == ("1 + 1", ["1", "2"], 1)


async def test_student_is_refused(student):
    assert (await post_file(student, PAPER)).status_code == 403


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "file_unreadable", id="binary"),
        pytest.param(b"a" * (MAX_TEXT_BYTES + 1), "file_too_large", id="bytes"),
        pytest.param(b"a\n" * (MAX_LINE_COUNT + 1), "too_many_rows", id="lines"),
    ],
)
async def test_file_is_refused_at_its_field(teacher, content, expected_code):
    body = (await post_file(teacher, content)).json()

    assert (body["code"], body["field"]) == (expected_code, "file")
