from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.members import create_client

CREDENTIALS = {"email": "somsri@example.com", "password": "correct horse"}
WRONG_CREDENTIALS = {**CREDENTIALS, "password": "wrong"}
DEVICE_ID = str(uuid4())


@pytest.fixture
async def account(app, anonymous):
    body = {**CREDENTIALS, "displayName": "สมศรี", "deviceId": DEVICE_ID}
    response = await anonymous.post("/auth/signup", json=body)
    return create_client(app, response.json()["accessToken"])


async def exhaust_sign_in_limit(anonymous):
    for _ in range(10):
        await anonymous.post("/auth/login", json=WRONG_CREDENTIALS)


async def test_sign_up_token_opens_the_account(account):
    assert (await account.get("/me")).json()["displayName"] == "สมศรี"


async def test_email_is_compared_trimmed_and_case_insensitively(account, anonymous):
    body = {**CREDENTIALS, "email": " SomSri@Example.com "}

    assert (await anonymous.post("/auth/login", json=body)).status_code == 200


async def test_email_can_have_only_one_account(account, anonymous):
    response = await anonymous.post("/auth/signup", json={**CREDENTIALS, "displayName": "Other"})

    assert response.json()["code"] == "email_taken"


async def test_unknown_email_and_wrong_password_get_the_same_reply(account, anonymous):
    wrong_password = await anonymous.post("/auth/login", json=WRONG_CREDENTIALS)
    unknown = await anonymous.post("/auth/login", json={**CREDENTIALS, "email": "x@example.com"})

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown.json())


async def test_end_of_a_long_thai_password_matters(anonymous):
    body = {"email": "a@example.com", "password": "ก" * 30 + "ข", "displayName": "A"}
    await anonymous.post("/auth/signup", json=body)

    response = await anonymous.post("/auth/login", json={**body, "password": "ก" * 30 + "ค"})

    assert response.status_code == 401


async def test_repeated_wrong_passwords_lock_out_new_devices(account, anonymous):
    await exhaust_sign_in_limit(anonymous)

    response = await anonymous.post("/auth/login", json={**CREDENTIALS, "deviceId": str(uuid4())})

    assert response.status_code == 429


async def test_lockout_excludes_a_device_that_has_signed_in_before(account, anonymous):
    await exhaust_sign_in_limit(anonymous)

    response = await anonymous.post("/auth/login", json={**CREDENTIALS, "deviceId": DEVICE_ID})

    assert response.status_code == 200


async def test_sign_out_revokes_the_token(account):
    await account.post("/auth/logout")

    assert (await account.get("/me")).status_code == 401


async def test_session_expires_after_90_days(account, clock):
    clock.advance(timedelta(days=90))

    assert (await account.get("/me")).status_code == 401


async def test_renewal_extends_the_session(account, clock):
    clock.advance(timedelta(days=89))
    await account.post("/auth/renew")
    clock.advance(timedelta(days=89))

    assert (await account.get("/me")).status_code == 200
