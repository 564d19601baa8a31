from tests.support.classes import create_class
from tests.support.gradebook import GradebookClient, insert_earlier_term, load_card, publish_scores


async def load_outcome(student):
    return (await load_card(student, student))["terms"][0]["lines"][0]["outcome"]


async def test_unpublished_scores_are_not_on_the_card(student, gradebook):
    await gradebook.save_scores(None, {student: 80})

    assert (await load_card(student, student))["terms"] == []


async def test_missing_score_blocks_publishing_for_the_whole_class(room_students, room_gradebook):
    column_id = await room_gradebook.add_column()
    await room_gradebook.save_scores(column_id, dict.fromkeys(room_students[:2], 8))

    response = await room_gradebook.publish()

    assert response.json()["params"] == {"name": "ด.ญ.น้ำฝน แก้วใส", "studentCount": "1"}
    assert (await load_card(room_students[0], room_students[0]))["terms"] == []


async def test_confirmed_flag_settles_a_missing_score(student, gradebook):
    await gradebook.add_column()
    await gradebook.save_result(student, flag="incomplete")

    await gradebook.publish()

    outcome = await load_outcome(student)
    assert (outcome["flag"], outcome["score"], outcome["grade"]) == ("incomplete", None, None)


async def test_notification_names_the_class_and_no_score(student, gradebook, pushes):
    await gradebook.save_scores(None, {student: 83})
    pushes.clear()

    await gradebook.publish()

    [(_, payload)] = pushes
    assert (payload.title, payload.body) == ("ประกาศผลการเรียนแล้ว", "คณิตศาสตร์ 4")


async def test_publishing_again_notifies_nobody(teacher, student, pushes):
    gradebook = await publish_scores(teacher, {student: 83})
    pushes.clear()

    (await gradebook.publish()).raise_for_status()

    assert pushes == []


async def test_later_edit_stays_off_the_card_until_published(teacher, student):
    gradebook = await publish_scores(teacher, {student: 70})

    await gradebook.save_scores(None, {student: 80})

    assert (await load_outcome(student))["score"] == 70
    assert (await gradebook.load_row(student))["hasUnpublishedChanges"] is True


async def test_correction_records_who_when_and_the_old_value(teacher, student):
    gradebook = await publish_scores(teacher, {student: 70})
    await gradebook.save_scores(None, {student: 80})

    await gradebook.publish("รวมคะแนนผิด")

    [correction] = (await teacher.get(f"{gradebook.url}/corrections")).json()["items"]
    assert (correction["oldMark"]["score"], correction["newMark"]["score"]) == (70, 80)
    assert correction["correctedBy"]["id"] == teacher.user_id
    assert (correction["correctedAt"], correction["reason"]) == (
        "2027-01-11T02:00:00Z",
        "รวมคะแนนผิด",
    )


async def test_editing_and_archiving_the_class_leave_the_card_unchanged(teacher, student):
    gradebook = await publish_scores(teacher, {student: 70}, credits=1.5)
    expected = await load_card(student, student)
    url = f"/classes/{gradebook.school_class['id']}"

    body = {"name": "ศิลปะ 1", "level": "P1", "learningArea": "arts", "subject": "Art", "hours": 80}
    (await teacher.put(url, json=body)).raise_for_status()
    (await teacher.post(f"{url}/archive")).raise_for_status()

    assert await load_card(student, student) == expected


async def test_resit_is_published_after_the_class_is_archived(teacher, student):
    gradebook = await publish_scores(teacher, {student: 40})
    (await teacher.post(f"/classes/{gradebook.school_class['id']}/archive")).raise_for_status()

    await gradebook.save_result(student, termScore=40, resitScore=90)
    await gradebook.publish()

    outcome = await load_outcome(student)
    assert (outcome["score"], outcome["originalGrade"], outcome["grade"]) == (40, 0, 1)


async def test_resit_is_not_published_once_the_score_passes(teacher, student):
    gradebook = await publish_scores(teacher, {student: 40})
    await gradebook.save_result(student, termScore=40, resitScore=60)
    await gradebook.save_scores(None, {student: 80})

    await gradebook.publish()

    expected = {"score": 80, "flag": None, "resitScore": None}
    assert (await gradebook.load_row(student))["publishedMark"] == expected


async def test_primary_gradebook_grades_the_year_in_term_2(runtime, teacher, student):
    first_term_id = await insert_earlier_term(runtime, teacher, 2569, 1)
    await publish_scores(teacher, {student: 70}, level="P4", termId=first_term_id)
    gradebook = GradebookClient(teacher, await create_class(teacher, [student], level="P4"))

    await gradebook.save_scores(None, {student: 89})

    row = await gradebook.load_row(student)
    assert (row["firstTermScore"], row["outcome"]["score"], row["outcome"]["grade"]) == (70, 80, 4)
