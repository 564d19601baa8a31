import pytest

from rabiang.organisations.models import Role
from tests.support.gradebook import (
    get_current_term_id,
    insert_earlier_term,
    insert_homeroom,
    load_card,
    publish_scores,
)

SCIENCE = {"name": "วิทยาศาสตร์ 4", "learningArea": "science", "subject": "Science"}


@pytest.fixture
async def first_term_id(runtime, teacher):
    return await insert_earlier_term(runtime, teacher, 2569, 1)


@pytest.fixture
async def other_teacher(school):
    return await school.add_member(Role.TEACHER)


async def load_latest_term(member, student):
    return (await load_card(member, student))["terms"][0]


async def test_80_is_a_strength_and_40_a_weakness(teacher, student):
    await publish_scores(teacher, {student: 80})
    await publish_scores(teacher, {student: 40}, **SCIENCE)

    averages = (await load_latest_term(student, student))["subjectAverages"]

    assert [(row["subject"], row["standing"]) for row in averages] == [
        ("Maths", "strength"),
        ("Science", "weakness"),
    ]


async def test_gpa_is_weighted_by_credits(teacher, student):
    await publish_scores(teacher, {student: 80}, credits=2)
    await publish_scores(teacher, {student: 40}, credits=1, **SCIENCE)

    gpa = (await load_latest_term(student, student))["gpa"]

    assert gpa == {"value": 2.66, "isProvisional": False, "creditsTaken": 3, "creditsEarned": 2}


async def test_open_flag_is_left_out_of_a_provisional_gpa(teacher, student):
    await publish_scores(teacher, {student: 80})
    science = await publish_scores(teacher, {student: 40}, **SCIENCE)
    await science.save_result(student, flag="incomplete")
    await science.publish()

    gpa = (await load_latest_term(student, student))["gpa"]

    assert (gpa["value"], gpa["isProvisional"]) == (4, True)


async def test_later_term_has_the_gpax_and_the_change(teacher, student, first_term_id):
    await publish_scores(teacher, {student: 69}, termId=first_term_id)
    await publish_scores(teacher, {student: 80})

    latest, earlier = (await load_card(student, student))["terms"]

    assert (latest["gpax"]["value"], earlier["gpax"]["value"]) == (3.25, 2.5)
    assert (latest["gpaChange"], latest["subjectAverages"][0]["change"]) == (1.5, 11)


async def test_subject_average_spans_terms(teacher, student, first_term_id):
    await publish_scores(teacher, {student: 69}, termId=first_term_id, name="คณิตศาสตร์ 3")
    await publish_scores(teacher, {student: 80})

    [average] = (await load_card(student, student))["subjectAverages"]

    assert (average["average"], average["standing"]) == (74.5, "neutral")


async def test_gpax_restarts_in_upper_secondary(runtime, teacher, student):
    earlier_term_id = await insert_earlier_term(runtime, teacher, 2568, 2)
    await publish_scores(teacher, {student: 50}, termId=earlier_term_id, level="M3")
    await publish_scores(teacher, {student: 80}, level="M4")

    assert (await load_latest_term(student, student))["gpax"]["value"] == 4


async def test_primary_card_grades_the_year_only(teacher, student, first_term_id):
    await publish_scores(teacher, {student: 70}, level="P4", termId=first_term_id)
    await publish_scores(teacher, {student: 89}, level="P4")

    second, first = (await load_card(student, student))["terms"]

    [line] = second["lines"]
    assert (line["firstTermScore"], line["secondTermScore"], line["outcome"]["score"]) == (
        70,
        89,
        80,
    )
    assert (second["gpa"]["value"], first["gpa"]) == (4, None)


async def test_primary_chart_of_term_2_covers_the_year(teacher, student, first_term_id):
    await publish_scores(teacher, {student: 72}, level="P4", termId=first_term_id)
    await publish_scores(teacher, {student: 75}, level="P4")

    [subject] = (await load_latest_term(student, student))["subjectAverages"]

    assert (subject["average"], subject["standing"]) == (73.5, "neutral")


async def test_primary_terms_pair_by_subject_code(teacher, student, first_term_id):
    for code, score in [("ค14101", 60), ("ค14201", 90)]:
        await publish_scores(
            teacher, {student: score}, level="P4", subjectCode=code, termId=first_term_id
        )
    await publish_scores(teacher, {student: 80}, level="P4", subjectCode="ค14201")

    lines = (await load_latest_term(student, student))["lines"]

    assert [(line["subjectCode"], line["outcome"]["grade"]) for line in lines] == [
        ("ค14101", None),
        ("ค14201", 4),
    ]


async def test_subject_teacher_sees_only_their_own_classes(teacher, other_teacher, student):
    await publish_scores(teacher, {student: 80})
    await publish_scores(other_teacher, {student: 40}, **SCIENCE)

    card = await load_card(teacher, student)

    [term] = card["terms"]
    assert [line["className"] for line in term["lines"]] == ["คณิตศาสตร์ 4"]
    assert [row["subject"] for row in card["subjectAverages"]] == ["Maths"]
    assert (term["isPartial"], term["gpa"], term["gpax"]) == (True, None, None)


async def test_homeroom_teacher_and_admin_see_the_whole_card(
    runtime, admin, teacher, other_teacher, student
):
    await insert_homeroom(runtime, teacher, [student])
    await publish_scores(other_teacher, {student: 40})

    expected = await load_card(student, student)

    assert [await load_card(teacher, student), await load_card(admin, student)] == [expected] * 2


async def test_former_homeroom_teacher_does_not_see_later_years(
    runtime, teacher, other_teacher, student
):
    await insert_homeroom(runtime, teacher, [student], academic_year=2568)
    earlier_term_id = await insert_earlier_term(runtime, teacher, 2568, 2)
    await publish_scores(other_teacher, {student: 60}, termId=earlier_term_id)
    await publish_scores(other_teacher, {student: 40})

    terms = (await load_card(teacher, student))["terms"]

    assert [term["term"]["label"] for term in terms] == ["2/2568"]


@pytest.mark.parametrize("path", ["", "/mastery"])
@pytest.mark.parametrize("role", [Role.STUDENT, Role.TEACHER, Role.EDITOR])
async def test_unrelated_member_cannot_read_a_card(school, teacher, student, role, path):
    await publish_scores(teacher, {student: 80})
    member = await school.add_member(role)

    assert (await member.get(f"/reports/students/{student.user_id}{path}")).status_code == 404


@pytest.mark.parametrize("path", ["", "/mastery"])
async def test_admin_of_another_school_cannot_read_a_card(outsider, student, path):
    assert (await outsider.get(f"/reports/students/{student.user_id}{path}")).status_code == 404


async def test_teacher_lists_only_their_own_students(school, teacher, student, school_class):
    await school.add_member(Role.STUDENT)

    page = (await teacher.get("/reports/students")).json()

    assert [item["id"] for item in page["items"]] == [student.user_id]


async def test_room_cards_are_in_roll_order(runtime, school, teacher):
    students = [await school.add_member(Role.STUDENT, name) for name in "CAB"]
    homeroom_id = await insert_homeroom(runtime, teacher, students)
    await publish_scores(teacher, dict.fromkeys(students, 80))
    url = f"/reports/terms/{await get_current_term_id(teacher)}/homerooms/{homeroom_id}/cards"

    cards = (await teacher.get(url)).json()

    assert [card["student"]["displayName"] for card in cards] == ["C", "A", "B"]
