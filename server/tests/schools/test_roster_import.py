from rabiang.schools.schemas import MAX_ROSTER_ROW_COUNT
from tests.support.schools import build_student, find_entry, import_students, read_json

HEADER = "เลขประจำตัว,ชื่อ-สกุล,ชั้น,เลขที่,เลขบัตรประชาชน\n"
ROSTER = f"{HEADER}04201,ด.ช.ธนกร ใจดี,ม.2/1,1,1103700000011\n,ด.ญ.ณิชา แสงทอง,ม.2/1,2,\n"


async def preview_text(member, text):
    return await member.post("/roster-imports/preview", files={"file": ("a.csv", text.encode())})


async def test_preview_returns_students_and_errors_and_no_other_column(admin):
    response = await preview_text(admin, ROSTER)

    assert response.json() == {
        "students": [build_student()],
        "errors": [{"lineNumber": 3, "code": "student_code_missing", "name": "เด็กหญิง ณิชา แสงทอง"}],
        "newStudentCodes": ["04201"],
        "changedStudentCodes": [],
    }


async def test_preview_saves_nothing(admin):
    await preview_text(admin, ROSTER)

    assert await read_json(admin, "/homerooms") == []


async def test_teacher_cannot_preview(teacher):
    assert (await preview_text(teacher, ROSTER)).status_code == 403


async def test_file_without_headings_is_refused_at_the_field(admin):
    error = (await preview_text(admin, "a,b\n1,2")).json()

    assert (error["code"], error["field"]) == ("roster_header_missing", "file")


async def test_file_past_the_row_limit_is_refused(admin):
    response = await preview_text(admin, HEADER + "1,a\n" * MAX_ROSTER_ROW_COUNT)

    assert (response.status_code, response.json()["code"]) == (413, "too_many_rows")


async def test_import_creates_the_homeroom_and_the_login(admin):
    await import_students(admin, build_student())

    entry = await find_entry(admin, "04201")

    assert (entry["displayName"], entry["loginState"]) == ("ด.ช.ธนกร ใจดี", "notActivated")
    assert (entry["homeroom"]["level"], entry["rollNumber"]) == ("M2", 1)


async def test_second_import_writes_nothing(admin, record_statements):
    students = [build_student(), build_student("04202", rollNumber=None)]
    await import_students(admin, *students)

    with record_statements() as statements:
        result = await import_students(admin, *students)

    assert result == {"createdCount": 0, "updatedCount": 0, "unchangedCount": 2}
    assert all(statement.startswith("SELECT") for statement in statements)


async def test_changed_row_updates_the_student_with_that_id(admin):
    await import_students(admin, build_student())
    user_id = (await find_entry(admin, "04201"))["id"]

    await import_students(admin, build_student(lastName="ใจงาม", roomNumber=2, rollNumber=7))

    entry = await find_entry(admin, "ใจงาม")
    assert (entry["id"], entry["homeroom"]["roomNumber"], entry["rollNumber"]) == (user_id, 2, 7)


async def test_id_that_lost_its_leading_zero_is_the_same_student(admin):
    await import_students(admin, build_student("04201"))

    assert (await import_students(admin, build_student("4201")))["unchangedCount"] == 1


async def test_student_without_a_roll_number_gets_the_next_one(admin):
    await import_students(
        admin, build_student("04202", rollNumber=None), build_student(rollNumber=5)
    )

    assert (await find_entry(admin, "04202"))["rollNumber"] == 6


async def test_import_restores_a_removed_school_login(admin):
    await import_students(admin, build_student())
    user_id = (await find_entry(admin, "04201"))["id"]
    await admin.delete(f"/members/{user_id}")

    await import_students(admin, build_student())

    assert (await find_entry(admin, "04201"))["id"] == user_id


async def test_same_id_in_another_school_is_another_student(admin, outsider):
    await import_students(outsider, build_student())

    assert (await import_students(admin, build_student()))["createdCount"] == 1


async def test_statement_count_does_not_grow_with_the_roster(admin, outsider, record_statements):
    counts = []
    for importer, size in [(admin, 2), (outsider, 1_500)]:
        students = [
            build_student(str(10_000 + index), roomNumber=index % 40 + 1) for index in range(size)
        ]
        with record_statements() as statements:
            await import_students(importer, *students)
        counts.append(len(statements))

    assert counts[0] == counts[1]
