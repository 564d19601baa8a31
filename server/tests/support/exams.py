from uuid import uuid4


def build_questions(question_count, **overrides):
    """Four choices each. The key is always the first choice."""
    return [
        {
            "q": f"{number} + 0 = ?",
            "choices": [f"{number + offset} หน่วย" for offset in range(4)],
            "answerIndex": 0,
            **overrides,
        }
        for number in range(1, question_count + 1)
    ]


def build_answers(correct_count, question_count):
    """A sheet for `build_questions`."""
    return [0] * correct_count + [1] * (question_count - correct_count)


def build_changes(answers, sequence=1):
    return [
        {"questionIndex": index, "choiceIndex": answer, "sequence": sequence}
        for index, answer in enumerate(answers)
    ]


async def create_paper(teacher, questions):
    paper_id = str(uuid4())
    body = {"title": "Paper", "questions": questions}
    (await teacher.put(f"/exam-papers/{paper_id}", json=body)).raise_for_status()
    return paper_id


def build_exam_body(class_ids, source_id, **settings):
    return {
        "id": str(uuid4()),
        "classIds": class_ids,
        "sourceKind": "paper",
        "sourceId": source_id,
        "title": "Unit test",
        "durationMinutes": 30,
        **settings,
    }


async def create_class_exam(teacher, school_class, questions=None, **settings):
    """Return the exam's id. By default it has 10 questions, is open and releases on finishing."""
    paper_id = await create_paper(teacher, questions or build_questions(10))
    body = build_exam_body([school_class["id"]], paper_id, **settings)
    return (await teacher.post("/class-exams", json=body)).raise_for_status().json()[0]["id"]


async def request_start(student, exam_id, collection="class-exams"):
    return await student.post(f"/{collection}/{exam_id}/attempts", json={"id": str(uuid4())})


async def start_attempt(student, exam_id, collection="class-exams"):
    response = await request_start(student, exam_id, collection)
    return response.raise_for_status().json()["attemptId"]


async def save_answers(student, attempt_id, answers, sequence=1):
    body = {"changes": build_changes(answers, sequence)}
    response = await student.post(f"/exam-attempts/{attempt_id}/answers", json=body)
    return response.raise_for_status().json()


async def finish_attempt(student, attempt_id, answers=(), **fields):
    body = {"changes": build_changes(answers), **fields}
    response = await student.post(f"/exam-attempts/{attempt_id}/finish", json=body)
    return response.raise_for_status().json()


async def sit_exam(student, exam_id, answers, collection="class-exams"):
    """Start and finish an attempt, and return its id."""
    attempt_id = await start_attempt(student, exam_id, collection)
    await finish_attempt(student, attempt_id, answers)
    return attempt_id


async def get_result(member, attempt_id):
    return (await member.get(f"/exam-attempts/{attempt_id}/result")).raise_for_status().json()


async def get_score(member, attempt_id):
    return (await get_result(member, attempt_id))["report"]["score"]
