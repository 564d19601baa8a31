from uuid import uuid4

from tests.support.members import MemberClient, create_client

PASSWORD = "correct horse"


def build_student(student_code="04201", **overrides):
    return {
        "studentCode": student_code,
        "namePrefix": "เด็กชาย",
        "firstName": "ธนกร",
        "lastName": "ใจดี",
        "level": "M2",
        "roomNumber": 1,
        "rollNumber": 1,
        **overrides,
    }


async def read_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def import_students(admin, *students):
    response = await admin.post("/roster-imports", json={"students": students})
    return response.raise_for_status().json()


async def find_entry(admin, search):
    [entry] = (await read_json(admin, "/directory", search=search))["items"]
    return entry


async def save_homeroom(admin, level="M2", room_number=1, teacher=None, homeroom_id=None):
    homeroom_id = homeroom_id or str(uuid4())
    teacher_id = teacher.user_id if teacher else None
    body = {"level": level, "roomNumber": room_number, "teacherId": teacher_id}
    (await admin.put(f"/homerooms/{homeroom_id}", json=body)).raise_for_status()
    return homeroom_id


async def place_student(admin, user_id, homeroom_id, **overrides):
    body = {
        "displayName": "ด.ช.ธนกร ใจดี",
        "studentCode": "04201",
        "homeroomId": homeroom_id,
        "rollNumber": None,
        "joinsClasses": True,
        **overrides,
    }
    return await admin.put(f"/student-records/{user_id}", json=body)


def build_activation(batch):
    """The activation request for the first slip of `batch`."""
    slip = batch["slips"][0]
    return {
        "schoolCode": batch["schoolCode"],
        "studentCode": slip["studentCode"],
        "activationCode": slip["activationCode"],
        "password": PASSWORD,
    }


async def create_activation(admin, **overrides):
    await import_students(admin, build_student(**overrides))
    response = await admin.post("/activation-slips", json={"homeroomId": None})
    return build_activation(response.raise_for_status().json())


async def activate_login(app, admin, activation):
    response = await create_client(app).post("/auth/school-activation", json=activation)
    grant = response.raise_for_status().json()
    return MemberClient(app, admin.org_id, grant["userId"], grant["accessToken"])


async def create_school_login(app, admin, **overrides):
    return await activate_login(app, admin, await create_activation(admin, **overrides))


async def sign_up_member(app, organisation, email="somsri@example.com"):
    """A person with a password, who has used `organisation`'s invite code."""
    body = {"email": email, "password": PASSWORD, "displayName": "Somsri"}
    grant = (await create_client(app).post("/auth/signup", json=body)).raise_for_status().json()
    member = MemberClient(app, organisation.id, grant["userId"], grant["accessToken"])
    response = await member.root.post("/orgs/join", json={"inviteCode": organisation.invite_code})
    response.raise_for_status()
    return member
