from datetime import timedelta

import pytest

from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import Role
from rabiang.schools.models import Enrolment, Homeroom
from rabiang.sweeps import run_sweeps
from tests.support.portal import build_audience, create_item, create_section, list_titles, post_item


@pytest.fixture
async def homeroom_id(runtime, school, admin, student):
    """M2/1, which holds `student`."""
    [term] = (await admin.get("/terms")).json()
    key = {"org_id": school.id, "academic_year": term["academicYear"]}
    async with open_unit_of_work(runtime) as uow:
        homeroom = Homeroom(**key, level=Level.M2, room_number=1)
        uow.session.add(homeroom)
        await uow.session.flush()
        uow.session.add(Enrolment(**key, student_id=student.user_id, homeroom_id=homeroom.id))
    return str(homeroom.id)


@pytest.fixture
async def targeted_items(admin, homeroom_id):
    await create_item(admin, "everyone")
    await create_item(admin, "teachers", audience=build_audience(["teacher"]))
    await create_item(admin, "students", audience=build_audience(["student"]))
    await create_item(admin, "M2", audience=build_audience(levels=["M2"]))
    await create_item(admin, "M2/1", audience=build_audience(["student"], [], [homeroom_id]))
    await create_item(
        admin, "M3, teachers", audience=build_audience(["student", "teacher"], ["M3"])
    )


@pytest.mark.usefixtures("targeted_items")
class TestTargetedItems:
    async def test_student_gets_their_role_level_and_homeroom(self, student):
        assert await list_titles(student) == ["everyone", "students", "M2", "M2/1"]

    async def test_student_with_no_homeroom_gets_no_group_item(self, school):
        assert await list_titles(await school.add_member(Role.STUDENT)) == ["everyone", "students"]

    async def test_levels_do_not_narrow_a_named_staff_role(self, teacher):
        assert await list_titles(teacher) == ["everyone", "teachers", "M3, teachers"]

    async def test_view_as_a_homeroom_equals_what_its_student_gets(
        self, admin, student, homeroom_id
    ):
        titles = await list_titles(admin, "/portal/preview", role="student", homeroomId=homeroom_id)

        assert titles == await list_titles(student)

    async def test_view_as_a_level(self, admin):
        titles = await list_titles(admin, "/portal/preview", role="student", level="M3")

        assert titles == ["everyone", "students", "M3, teachers"]


async def test_section_with_no_visible_item_is_hidden(admin, student):
    section_id = await create_section(admin, "Answer keys")
    await create_item(admin, sectionId=section_id, audience=build_audience(["teacher"]))

    assert (await student.get("/portal")).json() == {"sections": [], "items": []}


@pytest.mark.parametrize(
    ("method", "action"), [("POST", "opens"), ("PUT", "favourite"), ("POST", "reports")]
)
async def test_item_outside_the_audience_is_not_found(admin, student, method, action):
    item_id = await create_item(admin, audience=build_audience(["teacher"]))

    response = await student.request(method, f"/portal/items/{item_id}/{action}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("hours_later", "expected_titles"), [(14, []), (15, ["Calendar"]), (38, ["Calendar"]), (39, [])]
)
async def test_dates_are_whole_days_in_the_organisations_time_zone(
    admin, student, clock, hours_later, expected_titles
):
    await create_item(admin, showFrom="2027-01-12", showUntil="2027-01-12")

    clock.time += timedelta(hours=hours_later)

    assert await list_titles(student) == expected_titles


async def test_homeroom_of_another_school_is_refused(outsider, homeroom_id):
    response = await post_item(outsider, audience=build_audience(homeroom_ids=[homeroom_id]))

    assert response.json()["code"] == "portal_homeroom_gone"


@pytest.mark.usefixtures("homeroom_id", "teacher")
async def test_only_the_audience_is_notified_once(admin, student, runtime, pushes):
    await create_item(admin, notifiesAudience=True, audience=build_audience(levels=["M2"]))

    await run_sweeps(runtime)
    await run_sweeps(runtime)

    assert [str(user_id) for user_id, _ in pushes] == [student.user_id]


async def test_notification_waits_for_the_first_day(admin, runtime, clock, pushes):
    await create_item(admin, notifiesAudience=True, showFrom="2027-01-12")
    await run_sweeps(runtime)
    assert pushes == []

    clock.time += timedelta(days=1)
    await run_sweeps(runtime)

    assert len(pushes) == 1
