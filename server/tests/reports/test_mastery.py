from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.content import create_lesson
from tests.support.exams import build_answers, build_questions, create_class_exam, sit_exam
from tests.support.gradebook import get_current_term_id, insert_earlier_term


async def sit_geometry_exam(teacher, student, school_class, correct_count, **settings):
    questions = build_questions(10, standardCode="ค 2.2")
    exam_id = await create_class_exam(teacher, school_class, questions, **settings)
    await sit_exam(student, exam_id, build_answers(correct_count, 10))


async def load_mastery(member, student):
    response = await member.get(f"/reports/students/{student.user_id}/mastery")
    return response.raise_for_status().json()


def list_counts(period):
    return [(strand["correctCount"], strand["questionCount"]) for strand in period["strands"]]


async def test_unreleased_exam_is_left_out(teacher, student, school_class):
    await sit_geometry_exam(teacher, student, school_class, 3, releaseRule="manual")

    mastery = await load_mastery(student, student)

    assert mastery == {"terms": [], "allTerms": {"strands": [], "lessons": []}}


async def test_strand_below_half_is_a_weakness(teacher, student, school_class):
    await sit_geometry_exam(teacher, student, school_class, 3)

    [strand] = (await load_mastery(student, student))["allTerms"]["strands"]

    assert (strand["strandCode"], strand["standing"]) == ("ค 2", "weakness")


async def test_weak_standard_comes_with_a_lesson(school, teacher, student, school_class):
    lesson = await create_lesson(await school.add_member(Role.EDITOR), standardCodes=["ค 2.2"])
    await sit_geometry_exam(teacher, student, school_class, 3)

    [term] = (await load_mastery(student, student))["terms"]

    assert [item["id"] for item in term["lessons"]] == [lesson["id"]]


async def test_each_term_counts_its_own_classes(runtime, teacher, student, school_class):
    earlier_term_id = await insert_earlier_term(runtime, teacher, 2568, 2)
    earlier_class = await create_class(teacher, [student], termId=earlier_term_id)
    await sit_geometry_exam(teacher, student, earlier_class, 3)
    await sit_geometry_exam(teacher, student, school_class, 8)

    terms = (await load_mastery(student, student))["terms"]

    assert {term["termId"]: list_counts(term) for term in terms} == {
        earlier_term_id: [(3, 10)],
        await get_current_term_id(teacher): [(8, 10)],
    }


async def test_all_terms_adds_up_the_classes(teacher, student, school_class):
    await sit_geometry_exam(teacher, student, await create_class(teacher, [student]), 3)
    await sit_geometry_exam(teacher, student, school_class, 8)

    assert list_counts((await load_mastery(student, student))["allTerms"]) == [(11, 20)]


async def test_subject_teacher_sees_only_their_own_classes(school, teacher, student, school_class):
    other_teacher = await school.add_member(Role.TEACHER)
    await sit_geometry_exam(other_teacher, student, await create_class(other_teacher, [student]), 3)
    await sit_geometry_exam(teacher, student, school_class, 8)

    assert list_counts((await load_mastery(teacher, student))["allTerms"]) == [(8, 10)]
