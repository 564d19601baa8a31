from itertools import count
from uuid import uuid4

from dev.server.seed.demo import Demo

# Level, room number, homeroom teacher. The first holds the demo's own students.
HOMEROOMS = [("M2", 1, "teacher"), ("M2", 2, "teacher2"), ("M1", 1, None), ("M3", 1, None)]
BOYS = ["ชยพล", "ณัฐวุฒิ", "ธีรภัทร", "พงศกร", "วรเมธ", "ศุภกร", "ปัณณธร", "เจษฎา", "อชิระ"]
GIRLS = ["กัญญาณัฐ", "ชนิดา", "ธัญชนก", "ปาณิสรา", "รินรดา", "สุพิชญา", "แพรวา", "มนัสนันท์", "อรอุมา"]
SURNAMES = ["ศรีวิไล", "บัวแก้ว", "คำมูล", "พูลสวัสดิ์", "อินทร์ทอง", "ดวงดี", "เพชรรัตน์"]
BOYS_PER_HOMEROOM = 3


def list_imported_students() -> list[dict[str, object]]:
    """Students with school logins that are not activated yet."""
    student_numbers = count(4301)
    students: list[dict[str, object]] = []
    for index, (level, room_number, _) in enumerate(HOMEROOMS[1:]):
        share = slice(index * BOYS_PER_HOMEROOM, (index + 1) * BOYS_PER_HOMEROOM)
        names = [("เด็กชาย", name) for name in BOYS[share]]
        names += [("เด็กหญิง", name) for name in GIRLS[share]]
        for roll_number, (prefix, first_name) in enumerate(names, 1):
            student_number = next(student_numbers)
            students.append(
                {
                    "studentCode": f"{student_number:05}",
                    "namePrefix": prefix,
                    "firstName": first_name,
                    "lastName": SURNAMES[student_number % len(SURNAMES)],
                    "level": level,
                    "roomNumber": room_number,
                    "rollNumber": roll_number,
                }
            )
    return students


async def seed_domain(demo: Demo) -> None:
    admin = demo.people["admin"]
    for level, room_number, login in HOMEROOMS:
        homeroom_id = str(uuid4())
        demo.record_ids.setdefault("homeroom", homeroom_id)
        teacher_id = demo.people[login].user_id if login else None
        body = {"level": level, "roomNumber": room_number, "teacherId": teacher_id}
        await admin.call_api("PUT", f"/homerooms/{homeroom_id}", body)
    for roll_number, student in enumerate(demo.students, 1):
        record = {
            "displayName": "Ignored for an e-mail account",
            "studentCode": f"{4200 + roll_number:05}",
            "homeroomId": demo.record_ids["homeroom"],
            "rollNumber": roll_number,
            "joinsClasses": False,
        }
        await admin.call_api("PUT", f"/student-records/{student.user_id}", record)
    await admin.call_api("POST", "/roster-imports", {"students": list_imported_students()})
