from datetime import date
from uuid import uuid4

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.schools.models import Enrolment, Homeroom, StudentRecord, Term
from tests.support.classes import create_class

CURRENT_YEAR = 2569
BLANK_RESULT = {"termScore": None, "flag": None, "resitScore": None, "aptitudeNote": ""}


class GradebookClient:
    """One class's gradebook, as `member` sees it."""

    def __init__(self, member, school_class):
        self.member = member
        self.school_class = school_class
        self.url = f"/classes/{school_class['id']}/gradebook"

    async def load(self):
        return (await self.member.get(self.url)).raise_for_status().json()

    async def load_row(self, student):
        rows = (await self.load())["rows"]
        return next(row for row in rows if row["student"]["id"] == student.user_id)

    async def add_column(self, title="Quiz", max_score=10, part="beforeMidterm"):
        column_id = str(uuid4())
        body = {"title": title, "maxScore": max_score, "part": part}
        (await self.member.put(f"{self.url}/columns/{column_id}", json=body)).raise_for_status()
        return column_id

    async def save_scores(self, item_id, scores_by_student, is_excused=False, seen_cell=None):
        changes = [
            {
                "itemId": item_id,
                "studentId": student.user_id,
                "score": score,
                "isExcused": is_excused,
                "seenCell": seen_cell,
            }
            for student, score in scores_by_student.items()
        ]
        return await self.member.patch(f"{self.url}/scores", json={"changes": changes})

    async def save_result(self, student, **values):
        body = {**BLANK_RESULT, **values}
        return await self.member.put(f"{self.url}/results/{student.user_id}", json=body)

    async def publish(self, reason=""):
        return await self.member.post(f"{self.url}/publication", json={"reason": reason})

    async def withdraw(self, student=None):
        body = {"reason": "Wrong class", "studentId": student.user_id if student else None}
        return await self.member.post(f"{self.url}/withdrawal", json=body)


async def publish_scores(teacher, scores_by_student, **class_values):
    """Create a class, and publish `scores_by_student` as its term scores."""
    school_class = await create_class(teacher, list(scores_by_student), **class_values)
    gradebook = GradebookClient(teacher, school_class)
    (await gradebook.save_scores(None, scores_by_student)).raise_for_status()
    (await gradebook.publish()).raise_for_status()
    return gradebook


async def load_card(member, student):
    return (await member.get(f"/reports/students/{student.user_id}")).raise_for_status().json()


async def get_current_term_id(member):
    return (await member.get("/terms")).raise_for_status().json()[0]["id"]


async def insert_earlier_term(runtime, member, academic_year, number):
    await get_current_term_id(member)
    day = date(academic_year - 543, 5 if number == 1 else 11, 16)
    term = Term(
        org_id=member.org_id, academic_year=academic_year, number=number, starts_on=day, ends_on=day
    )
    async with open_unit_of_work(runtime) as uow:
        uow.session.add(term)
    return str(term.id)


async def insert_homeroom(runtime, teacher, students, room_number=1, academic_year=CURRENT_YEAR):
    """Enrol `students` in M2 with roll numbers from 1, and student IDs such as "01001"."""
    year = {"org_id": teacher.org_id, "academic_year": academic_year}
    homeroom = Homeroom(**year, level="M2", room_number=room_number, teacher_id=teacher.user_id)
    async with open_unit_of_work(runtime) as uow:
        uow.session.add(homeroom)
        await uow.session.flush()
        for roll_number, student in enumerate(students, 1):
            student_id, code = student.user_id, f"{room_number:02}{roll_number:03}"
            uow.session.add(
                Enrolment(
                    **year, student_id=student_id, homeroom_id=homeroom.id, roll_number=roll_number
                )
            )
            uow.session.add(
                StudentRecord(org_id=teacher.org_id, student_id=student_id, student_code=code)
            )
    return str(homeroom.id)
