from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dev.server.seed.demo import Demo
from dev.server.seed.gradebook import generate_percentages
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.unit_of_work import UnitOfWork, open_unit_of_work
from rabiang.gradebook.models import ReportEntry
from rabiang.reports.models import LearnerActivity, RatingTopic, TermAssessment
from rabiang.schools.models import Term
from rabiang.schools.terms import get_default_term_dates

# Subject, learning area, code letter, credits, the first student's scores with the latest first.
SUBJECTS = [
    ("คณิตศาสตร์", LearningArea.MATHEMATICS, "ค", "1.5", [84, 76, 71]),
    ("ภาษาไทย", LearningArea.THAI, "ท", "1.5", [78, 74, 72]),
    ("ศิลปะ", LearningArea.ARTS, "ศ", "1", [76, 78, 74]),
    ("ภาษาอังกฤษ", LearningArea.FOREIGN_LANGUAGES, "อ", "1.5", [68, 63, 58]),
    ("สังคมศึกษา", LearningArea.SOCIAL_STUDIES, "ส", "1.5", [63, 58, 59]),
    ("วิทยาศาสตร์", LearningArea.SCIENCE, "ว", "1.5", [46, 48, 51]),
]
MATHS_NOTE = "คิดเป็นขั้นตอนและอธิบายให้เพื่อนเข้าใจได้ดี เหมาะกับกิจกรรมแข่งขันแก้โจทย์ปัญหา"
COMMENT = "ณิชามีความรับผิดชอบและมีน้ำใจ ขอให้ผู้ปกครองช่วยทบทวนวิทยาศาสตร์ที่บ้านสัปดาห์ละครั้งค่ะ"
RATINGS = {topic.value: 2 if index % 3 == 1 else 3 for index, topic in enumerate(RatingTopic)}
ACTIVITIES = {activity.value: True for activity in LearnerActivity}


async def get_or_create_term(
    uow: UnitOfWork, org_id: UUID, academic_year: int, number: int
) -> Term:
    key = {"org_id": org_id, "academic_year": academic_year, "number": number}
    starts_on, ends_on = get_default_term_dates(academic_year, number)
    await uow.session.execute(
        insert(Term).values(**key, starts_on=starts_on, ends_on=ends_on).on_conflict_do_nothing()
    )
    return (await uow.session.scalars(select(Term).filter_by(**key))).one()


def add_earlier_entries(demo: Demo, uow: UnitOfWork, term: Term, level: Level, index: int) -> None:
    """Earlier terms have no classes in the demo, so their entries are inserted directly."""
    year_number = int(level[1])
    for subject, learning_area, letter, credit_count, first_scores in SUBJECTS:
        scores = generate_percentages(first_scores[index], f"{subject}{index}")
        for student, score in zip(demo.students, scores, strict=False):
            has_note = student is demo.students[0] and learning_area is LearningArea.MATHEMATICS
            uow.session.add(
                ReportEntry(
                    org_id=term.org_id,
                    student_id=UUID(student.user_id),
                    term_id=term.id,
                    class_name=f"{subject} {2 * (year_number - 1) + term.number}",
                    level=level,
                    learning_area=learning_area,
                    subject=subject,
                    subject_code=f"{letter}2{year_number}10{term.number}",
                    credits=Decimal(credit_count),
                    score=score,
                    aptitude_note=MATHS_NOTE if has_note else "",
                    attended_count=58,
                    period_count=60,
                    teacher_id=UUID(demo.people["teacher"].user_id),
                    published_at=uow.now,
                )
            )


def add_assessments(demo: Demo, uow: UnitOfWork, term_id: UUID, student_count: int) -> None:
    uow.session.add_all(
        TermAssessment(
            student_id=UUID(student.user_id),
            term_id=term_id,
            ratings=RATINGS,
            activities=ACTIVITIES,
            comment=COMMENT if student is demo.students[0] else "",
            updated_at=uow.now,
        )
        for student in demo.students[:student_count]
    )


async def seed_domain(demo: Demo) -> None:
    admin = demo.people["admin"]
    current = (await admin.call_api("GET", "/terms"))[0]
    current_year = current["academicYear"]
    earlier_terms = [(current_year - 1, 2, Level.M1), (current_year - 1, 1, Level.M1)]
    if current["number"] == 2:
        earlier_terms.insert(0, (current_year, 1, Level.M2))
    async with open_unit_of_work(demo.app.state.runtime) as uow:
        add_assessments(demo, uow, UUID(current["id"]), student_count=5)
        for index, (academic_year, number, level) in enumerate(earlier_terms):
            term = await get_or_create_term(uow, UUID(admin.org_id), academic_year, number)
            add_earlier_entries(demo, uow, term, level, index)
            add_assessments(demo, uow, term.id, len(demo.students))
