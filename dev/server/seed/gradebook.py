from random import Random
from uuid import uuid4

from dev.server.seed.demo import Demo, DemoPerson

# Title, maximum score, part.
MATHS_COLUMNS = [
    ("สอบย่อย 1 สถิติ", 20, "beforeMidterm"),
    ("สมุดงาน", 10, "beforeMidterm"),
    ("สอบกลางภาค", 40, "midterm"),
    ("โครงงานกลุ่ม", 20, "afterMidterm"),
]
# Points above or below the first student's score, in roll order.
SCORE_OFFSETS = [0, 14, -4, 9, -12, -24, 18, 6, -7, 11, 2, -15]
RESIT_STUDENT_INDEX = 5
FAILING_SCORE = 44
# Record key, teacher, the first student's term score and aptitude note.
PUBLISHED_CLASSES = [
    ("thai_class", "teacher", 81, "เขียนเรียงความได้น่าอ่าน ใช้คำเหมาะสม ควรส่งเสริมให้ร่วมประกวดงานเขียน"),
    ("english_class", "teacher2", 73, ""),
    ("science_class", "teacher2", 54, "สนใจการทดลองและตั้งคำถามเก่ง ควรฝึกสรุปผลจากข้อมูลเพิ่มเติม"),
]


def generate_percentages(first_score: int, seed: str) -> list[int]:
    """Return a believable score out of 100 for each student. The first gets `first_score`."""
    random = Random(seed)
    centre = (first_score + 140) // 3
    others = [centre + offset + random.randint(-7, 7) for offset in SCORE_OFFSETS[1:]]
    return [first_score, *(min(score, 98) for score in others)]


async def save_scores(
    demo: Demo, teacher: DemoPerson, url: str, item_id: str | None, scores: list[int]
) -> None:
    changes = [
        {"itemId": item_id, "studentId": student.user_id, "score": score}
        for student, score in zip(demo.students, scores, strict=False)
    ]
    await teacher.call_api("PATCH", f"{url}/scores", {"changes": changes})


async def seed_maths_columns(demo: Demo) -> None:
    teacher, url = demo.people["teacher"], f"/classes/{demo.record_ids['maths_class']}/gradebook"
    for title, max_score, part in MATHS_COLUMNS:
        column_id = str(uuid4())
        body = {"title": title, "maxScore": max_score, "part": part}
        await teacher.call_api("PUT", f"{url}/columns/{column_id}", body)
        scores = [round(score * max_score / 100) for score in generate_percentages(85, title)]
        await save_scores(demo, teacher, url, column_id, scores[: -1 if max_score == 10 else None])
    excusal = {"itemId": column_id, "studentId": demo.students[4].user_id, "isExcused": True}
    await teacher.call_api("PATCH", f"{url}/scores", {"changes": [{**excusal, "score": None}]})


async def seed_domain(demo: Demo) -> None:
    await seed_maths_columns(demo)
    for key, login, first_score, note in PUBLISHED_CLASSES:
        teacher, url = demo.people[login], f"/classes/{demo.record_ids[key]}/gradebook"
        scores = generate_percentages(first_score, key)
        scores[RESIT_STUDENT_INDEX] = FAILING_SCORE
        await save_scores(demo, teacher, url, None, scores)
        result = {"termScore": first_score, "flag": None, "resitScore": None, "aptitudeNote": note}
        await teacher.call_api("PUT", f"{url}/results/{demo.students[0].user_id}", result)
        await teacher.call_api("POST", f"{url}/publication", {})
    teacher, url = demo.people["teacher"], f"/classes/{demo.record_ids['thai_class']}/gradebook"
    result = {"termScore": FAILING_SCORE, "flag": None, "resitScore": 62, "aptitudeNote": ""}
    student_id = demo.students[RESIT_STUDENT_INDEX].user_id
    await teacher.call_api("PUT", f"{url}/results/{student_id}", result)
    await teacher.call_api("POST", f"{url}/publication", {"reason": "สอบแก้ตัวผ่านแล้ว"})
