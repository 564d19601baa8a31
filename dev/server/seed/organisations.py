from uuid import UUID

from dev.server.seed.demo import DEMO_PASSWORD, Demo, DemoPerson
from rabiang.accounts.models import User, build_name_columns
from rabiang.accounts.passwords import hash_password
from rabiang.accounts.sessions import start_session
from rabiang.core.unit_of_work import UnitOfWork, open_unit_of_work
from rabiang.organisations.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
)
from rabiang.organisations.service import INVITE_CODE_LENGTH, generate_code

STUDENT_NAMES = [
    "ด.ช.ธนกร ใจดี",
    "ด.ช.ปุณณ์ รัตนวงศ์",
    "ด.ช.ภูมิพัฒน์ ศรีสุข",
    "ด.ช.กฤตภาส วงศ์ประเสริฐสกุลชัย ณ อยุธยา",
    "ด.ช.เกษม บุญมา",
    "ด.ช.อนันต์ พรหมมา",
    "ด.ญ.ขวัญข้าว นาคสวัสดิ์",
    "ด.ญ.พิมพ์ชนก ทองดี",
    "ด.ญ.น้ำฝน แก้วใส",
    "ด.ญ.ญาดา สุขเกษม",
    "ด.ญ.ไอริน จันทร์เพ็ญ",
]
SCHOOL_PEOPLE = [
    ("admin", "ประเสริฐ มั่นคง", Role.ADMIN),
    ("teacher", "สมศรี ใจงาม", Role.TEACHER),
    ("teacher2", "วิภา รุ่งเรือง", Role.TEACHER),
    ("editor", "อรุณี เขียนดี", Role.EDITOR),
    ("student", "ด.ญ.ณิชา แสงทอง", Role.STUDENT),
    *((f"student{number}", name, Role.STUDENT) for number, name in enumerate(STUDENT_NAMES, 2)),
]
COMPANY_PEOPLE = [
    ("owner", "กานดา วิริยะ", Role.ADMIN),
    ("manager", "มะลิ ตั้งตรง", Role.MANAGER),
    ("member", "อนุชา สายใจ", Role.MEMBER),
    ("member2", "ปวีณา คงเจริญ", Role.MEMBER),
    ("member3", "Daniel Brooks", Role.MEMBER),
]
ORGANISATIONS = [
    ("โรงเรียนริมน้ำวิทยา", OrganisationType.SCHOOL, SCHOOL_PEOPLE),
    ("ใบบัวดีไซน์", OrganisationType.WORK, COMPANY_PEOPLE),
]


async def add_member(
    demo: Demo, uow: UnitOfWork, org_id: UUID, user: User, role: Role
) -> DemoPerson:
    uow.session.add(user)
    await uow.session.flush()
    uow.session.add(
        Membership(
            org_id=org_id,
            user_id=user.id,
            role=role,
            status=MembershipStatus.ACTIVE,
            created_at=uow.now,
        )
    )
    token = start_session(uow, user.id, device_id=None).access_token
    return DemoPerson(demo.app, str(org_id), str(user.id), token)


async def seed_domain(demo: Demo) -> None:
    async with open_unit_of_work(demo.app.state.runtime) as uow:
        password_hash = await hash_password(uow, DEMO_PASSWORD)
        for org_name, org_type, people in ORGANISATIONS:
            invite_code = generate_code(INVITE_CODE_LENGTH)
            organisation = Organisation(
                name=org_name, type=org_type, invite_code=invite_code, created_at=uow.now
            )
            uow.session.add(organisation)
            await uow.session.flush()
            for login, name, role in people:
                user = User(
                    email=f"{login}@example.com",
                    password_hash=password_hash,
                    created_at=uow.now,
                    **build_name_columns(name),
                )
                demo.people[login] = await add_member(demo, uow, organisation.id, user, role)
                if role is Role.STUDENT:
                    demo.students.append(demo.people[login])
