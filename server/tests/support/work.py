from datetime import datetime, timedelta
from uuid import uuid4

OFFICE = {"lat": 13.7563, "lng": 100.5018}
METRES_PER_DEGREE_LATITUDE = 111_195
VERTICAL_STROKE = [{"x": 300, "y": 100}, {"x": 300, "y": 200}]


async def check_in(member, metres_north=0, **overrides):
    lat = OFFICE["lat"] + metres_north / METRES_PER_DEGREE_LATITUDE
    body = {**OFFICE, "id": str(uuid4()), "lat": lat, "accuracyM": 12, **overrides}
    return await member.post("/check-in/sessions", json=body)


async def work_shift(member, clock, start_at, end_at):
    clock.time = datetime.fromisoformat(start_at)
    (await check_in(member)).raise_for_status()
    clock.time = datetime.fromisoformat(end_at)
    (await member.post("/check-in/check-out")).raise_for_status()


async def create_expired_session(member, clock):
    """Check in now, let the session expire, and return its URL."""
    session_id = (await check_in(member)).json()["openSession"]["id"]
    clock.advance(timedelta(hours=23))
    await member.get("/check-in")
    return f"/check-in/sessions/{session_id}"


async def request_correction(member, session_url, end_at="2027-01-11T17:00:00+07:00"):
    return await member.put(f"{session_url}/correction", json={"endAt": end_at, "reason": "ลืม"})


async def decide_correction(member, session_url, is_approved, end_at="2027-01-11T17:00:00+07:00"):
    body = {"isApproved": is_approved, "endAt": end_at}
    return await member.post(f"{session_url}/correction/decision", json=body)


async def create_task(creator, assignee, **overrides):
    body = {"id": str(uuid4()), "title": "Price list", "assigneeId": assignee.user_id, **overrides}
    return (await creator.post("/tasks", json=body)).raise_for_status().json()


async def apply_action(member, task, action, **overrides):
    body = {"id": str(uuid4()), "action": action, **overrides}
    return await member.post(f"/tasks/{task['id']}/actions", json=body)


def build_field(field_type, **overrides):
    options = ["Sick", "Holiday"] if field_type == "choice" else []
    field = {"id": str(uuid4()), "label": field_type, "type": field_type, "required": True}
    return {**field, "options": options, **overrides}


async def save_form(creator, fields, template_id=None, **overrides):
    body = {"title": "Leave", "fields": fields, **overrides}
    return await creator.put(f"/forms/{template_id or uuid4()}", json=body)


async def create_form(creator, *field_types, **overrides):
    fields = [build_field(field_type) for field_type in field_types]
    return (await save_form(creator, fields, **overrides)).raise_for_status().json()


async def submit_form(member, form, *answers, **overrides):
    values = {field["id"]: answer for field, answer in zip(form["fields"], answers, strict=False)}
    body = {"id": str(uuid4()), "version": form["version"], "values": values, **overrides}
    return await member.post(f"/forms/{form['id']}/responses", json=body)


async def decide_form(member, response, is_approved):
    url = f"/form-responses/{response['id']}/decision"
    return await member.post(url, json={"isApproved": is_approved})
