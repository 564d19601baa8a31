from datetime import timedelta
from io import BytesIO
from random import Random
from typing import Any
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFont

from dev.server.seed.demo import Demo, DemoPerson

Question = dict[str, Any]

# Two sides of a right triangle, and its hypotenuse.
TRIPLES = [(5, 12, 13), (3, 4, 5), (8, 15, 17), (6, 8, 10), (7, 24, 25), (9, 12, 15)]
ROOTS = [7, 9, 11, 12, 14, 15, 18, 25]
# The demo student gets these wrong, which makes square roots a weak standard.
DEMO_STUDENT_MISTAKES = {2, 12, 14, 15, 17, 19}
# Strong students miss this question and weak ones get it, as happens with a wrong key.
SUSPECT_INDEX = 8


def draw_triangle() -> bytes:
    image = Image.new("RGB", (840, 460), "white")
    draw = ImageDraw.Draw(image)
    draw.polygon([(190, 40), (190, 360), (730, 360)], fill="#eaf0ff", outline="#111827", width=6)
    draw.rectangle([190, 316, 234, 360], outline="#111827", width=4)
    font = ImageFont.load_default(48)
    for position, label in [((140, 200), "5"), ((450, 410), "12"), ((490, 160), "x")]:
        draw.text(position, label, fill="#111827", font=font, anchor="mm")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_question(
    q: str, answer: int, distractors: list[int], unit: str, **fields: str
) -> Question:
    values = distractors.copy()
    values.insert((answer + len(q)) % 4, answer)
    choices = [f"{value} {unit}".strip() for value in values]
    return {"q": q, "choices": choices, "answerIndex": values.index(answer), **fields}


async def build_questions(author: DemoPerson) -> list[Question]:
    geometry = {"standardCode": "ค 2.2", "indicator": "ม.2/5"}
    questions = [
        build_question(
            f"รูปสามเหลี่ยมมุมฉากมีด้านประกอบมุมฉากยาว {a} และ {b} เซนติเมตร ด้านตรงข้ามมุมฉากยาวเท่าใด",
            c,
            [b - a, a + b, 2 * c],
            "เซนติเมตร",
            explanation=f"$x^2 = {a}^2 + {b}^2 = {c * c}$ ดังนั้น $x = {c}$",
            **geometry,
        )
        for a, b, c in TRIPLES
    ]
    questions += [
        build_question(
            f"บันไดยาว {c} ฟุตพาดกำแพง โคนบันไดห่างจากกำแพง {a} ฟุต ปลายบันไดสูงจากพื้นเท่าใด",
            b,
            [a - 1, c + 1, a + c],
            "ฟุต",
            explanation=f"บันไดเป็นด้านตรงข้ามมุมฉาก ความสูงจึงเป็น $\\sqrt{{{c}^2 - {a}^2}} = {b}$",
            **geometry,
        )
        for a, b, c in TRIPLES
    ]
    questions += [
        build_question(
            f"$\\sqrt{{{root * root}}}$ มีค่าเท่าใด",
            root,
            [root - 1, root + 2, 2 * root],
            "",
            explanation=f"เพราะ ${root} \\times {root} = {root * root}$",
            standardCode="ค 1.1",
        )
        for root in ROOTS
    ]
    image_id = await author.upload_file("triangle.png", draw_triangle())
    questions[0]["q"] += f"\n\n![](image:{image_id})"
    return questions


def build_changes(questions: list[Question], mistakes: set[int], seed: int) -> list[dict[str, int]]:
    generator = Random(seed)
    changes = []
    for index, question in enumerate(questions):
        offset = generator.choice([1, 1, 2, 3]) if index in mistakes else 0
        choice_index = (question["answerIndex"] + offset) % len(question["choices"])
        changes.append({"questionIndex": index, "choiceIndex": choice_index, "sequence": 1})
    return changes


def pick_mistakes(student_index: int, question_count: int) -> set[int]:
    if student_index == 0:
        return DEMO_STUDENT_MISTAKES
    generator = Random(student_index)
    error_rate = 0.08 + 0.07 * (student_index * 5 % 9)
    mistakes = {index for index in range(question_count) if generator.random() < error_rate}
    return mistakes | {SUSPECT_INDEX} if error_rate < 0.3 else mistakes - {SUSPECT_INDEX}


async def start_attempt(student: DemoPerson, exam_url: str) -> str:
    sitting = await student.call_api("POST", f"{exam_url}/attempts", {"id": str(uuid4())})
    return f"/exam-attempts/{sitting['attemptId']}"


async def set_exam(demo: Demo, paper_id: str, **settings: object) -> str:
    body = {
        "id": str(uuid4()),
        "classIds": [demo.record_ids["maths_class"]],
        "sourceKind": "paper",
        "sourceId": paper_id,
        "unit": "ทฤษฎีบทพีทาโกรัส",
        "durationMinutes": 30,
        **settings,
    }
    [exam] = await demo.people["teacher"].call_api("POST", "/class-exams", body)
    return f"/class-exams/{exam['id']}"


async def seed_finished_exam(demo: Demo, paper_id: str, questions: list[Question]) -> None:
    opens_at = demo.get_local_time(-3, 9)
    closes_at = (opens_at + timedelta(hours=1)).isoformat()
    with demo.shift_clock(opens_at):
        url = await set_exam(demo, paper_id, title="สอบย่อย: พีทาโกรัส", closesAt=closes_at)
        attempt_urls = [await start_attempt(student, url) for student in demo.students]
    for index, (student, attempt_url) in enumerate(zip(demo.students, attempt_urls, strict=True)):
        changes = build_changes(questions, pick_mistakes(index, len(questions)), index)
        is_late = index == 3
        if is_late:
            with demo.shift_clock(opens_at + timedelta(minutes=20)):
                await student.call_api("POST", f"{attempt_url}/answers", {"changes": changes[:15]})
        with demo.shift_clock(opens_at + timedelta(minutes=38 if is_late else 24 - index % 7)):
            await student.call_api("POST", f"{attempt_url}/finish", {"changes": changes})


async def seed_open_exam(demo: Demo, paper_id: str, questions: list[Question]) -> None:
    url = await set_exam(
        demo,
        paper_id,
        title="สอบท้ายหน่วย: พีทาโกรัส",
        instructions="เลือกคำตอบที่ถูกที่สุดเพียงข้อเดียว ทดลงกระดาษได้ ห้ามใช้เครื่องคิดเลข",
        closesAt=demo.get_local_time(2, 16).isoformat(),
    )
    for index, student in enumerate(demo.students[1:7], start=1):
        attempt_url = await start_attempt(student, url)
        changes = build_changes(questions, pick_mistakes(index, len(questions)), index)
        if index % 3 == 0:
            await student.call_api("POST", f"{attempt_url}/finish", {"changes": changes})
        else:
            body = {"changes": changes[: 3 + 3 * index]}
            await student.call_api("POST", f"{attempt_url}/answers", body)


async def seed_past_exam(demo: Demo) -> None:
    editor, student = demo.people["editor"], demo.people["student"]
    item_id = demo.record_ids["past_exam"]
    url = f"/past-exams/{item_id}"
    questions = (await build_questions(editor))[::2]
    await editor.call_api("PUT", f"{url}/questions", {"questions": questions})
    await editor.call_api("POST", f"/content-items/{item_id}/publish")
    for days_ago, mistakes in [(6, {1, 3, 6, 7, 8, 9}), (2, {6, 7, 9})]:
        with demo.shift_clock(demo.get_local_time(-days_ago, 19)):
            attempt_url = await start_attempt(student, url)
        with demo.shift_clock(demo.get_local_time(-days_ago, 19, 14)):
            changes = build_changes(questions, mistakes, days_ago)
            await student.call_api("POST", f"{attempt_url}/finish", {"changes": changes})


async def seed_domain(demo: Demo) -> None:
    teacher = demo.people["teacher"]
    paper_id = str(uuid4())
    questions = await build_questions(teacher)
    body = {"title": "พีทาโกรัสและรากที่สอง", "questions": questions}
    await teacher.call_api("PUT", f"/exam-papers/{paper_id}", body)
    await seed_finished_exam(demo, paper_id, questions)
    await seed_open_exam(demo, paper_id, questions)
    await seed_past_exam(demo)
