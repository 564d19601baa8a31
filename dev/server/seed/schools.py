from uuid import UUID

from dev.server.seed.demo import Demo
from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.schools.models import Enrolment, Homeroom, StudentRecord

HOMEROOMS = [
    (Level.M2, 1, "teacher"),
    (Level.M2, 2, "teacher2"),
    (Level.M1, 1, None),
    (Level.M3, 1, None),
]


async def seed_domain(demo: Demo) -> None:
    admin = demo.people["admin"]
    org_id = UUID(admin.org_id)
    academic_year = (await admin.call_api("GET", "/terms"))[0]["academicYear"]
    async with open_unit_of_work(demo.app.state.runtime) as uow:
        homerooms = [
            Homeroom(
                org_id=org_id,
                academic_year=academic_year,
                level=level,
                room_number=room_number,
                teacher_id=UUID(demo.people[login].user_id) if login else None,
            )
            for level, room_number, login in HOMEROOMS
        ]
        uow.session.add_all(homerooms)
        await uow.session.flush()
        demo.record_ids["homeroom"] = str(homerooms[0].id)
        for roll_number, student in enumerate(demo.students, 1):
            key = {"org_id": org_id, "student_id": UUID(student.user_id)}
            uow.session.add(StudentRecord(**key, student_code=f"{4200 + roll_number:05}"))
            uow.session.add(
                Enrolment(
                    **key,
                    academic_year=academic_year,
                    homeroom_id=homerooms[0].id,
                    roll_number=roll_number,
                )
            )
