from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.exams import (
    build_exam_body,
    build_questions,
    create_class_exam,
    create_paper,
    get_score,
    request_start,
    sit_exam,
)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"q": " "}, "empty_question"),
        ({"choices": ["a", ""]}, "empty_choice"),
        ({"choices": ["a"]}, "too_few_choices"),
        ({"choices": list("abcdefg")}, "too_many_choices"),
        ({"answerIndex": None}, "missing_key"),
        ({"answerIndex": 4}, "missing_key"),
        ({"standardCode": "ค 9.9"}, "unknown_standard"),
        ({"q": r"$\frac{1}{$"}, "invalid_markup"),
        ({"q": f"![](image:{uuid4()})"}, "invalid_markup"),
    ],
)
async def test_preview_names_each_problem(teacher, overrides, expected):
    body = {"questions": build_questions(1, **overrides)}

    response = await teacher.post("/exam-papers/preview", json=body)

    assert response.json()["problems"] == [[expected]]


@pytest.mark.parametrize("questions", [[], build_questions(2, answerIndex=None)])
async def test_incomplete_paper_is_saved_but_cannot_be_set(teacher, school_class, questions):
    body = build_exam_body([school_class["id"]], await create_paper(teacher, questions))

    response = await teacher.post("/class-exams", json=body)

    assert response.json()["code"] == "exam_paper_incomplete"


async def test_oversized_paper_is_refused(teacher):
    questions = [build_questions(1, q=f"{index} " + "ก" * 19_000)[0] for index in range(16)]

    response = await teacher.post("/exam-papers/preview", json={"questions": questions})

    assert response.json()["code"] == "exam_paper_too_long"


async def test_shared_passage_is_sent_once(student, teacher, school_class):
    exam_id = await create_class_exam(teacher, school_class, build_questions(3, passage="นิทาน"))

    paper = (await request_start(student, exam_id)).json()["paper"]

    assert len(paper["passages"]) == 1
    assert [question["passageIndex"] for question in paper["questions"]] == [0, 0, 0]


async def test_each_student_gets_an_image_url_of_their_own(school, teacher):
    students = [await school.add_member(Role.STUDENT) for _ in range(2)]
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    image = await teacher.upload_file("figure.png", content.getvalue())
    questions = build_questions(1, q=f"![](image:{image['id']})")
    exam_id = await create_class_exam(teacher, await create_class(teacher, students), questions)

    for student in students:
        paper = (await request_start(student, exam_id)).json()["paper"]
        response = await student.root.get(paper["questions"][0]["stem"]["blocks"][0]["url"])
        assert response.status_code == 200


async def test_editing_a_paper_leaves_a_set_exam_unchanged(student, teacher, school_class):
    paper_id = await create_paper(teacher, build_questions(2))
    body = build_exam_body([school_class["id"]], paper_id)
    [exam] = (await teacher.post("/class-exams", json=body)).json()
    edit = {"title": "Edited", "questions": build_questions(5, answerIndex=3), "revision": 1}

    (await teacher.put(f"/exam-papers/{paper_id}", json=edit)).raise_for_status()

    assert await get_score(student, await sit_exam(student, exam["id"], [0, 0])) == 100


async def test_stale_revision_is_refused(teacher):
    paper_id = await create_paper(teacher, build_questions(2))
    edit = {"title": "Paper", "questions": build_questions(3), "revision": 0}

    response = await teacher.put(f"/exam-papers/{paper_id}", json=edit)

    assert response.json()["code"] == "exam_paper_changed"


async def test_another_teacher_cannot_read_or_overwrite_a_paper(school, teacher):
    other_teacher = await school.add_member(Role.TEACHER)
    url = f"/exam-papers/{await create_paper(teacher, build_questions(1))}"

    responses = [
        await other_teacher.get(url),
        await other_teacher.put(url, json={"title": "Mine", "questions": [], "revision": 1}),
    ]

    assert [response.status_code for response in responses] == [404, 404]
