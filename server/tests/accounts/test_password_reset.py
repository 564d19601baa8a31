import re
import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from rabiang.adapters.mail import SmtpMailSender


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_inbox(runtime, monkeypatch):
    """Routes the app's mail through the production sender to a real SMTP server."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    overrides = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
    sender = SmtpMailSender(runtime.settings.model_copy(update=overrides))
    monkeypatch.setattr(runtime.adapters.mail_sender, "send", sender.send)
    yield controller.handler
    controller.stop()


@pytest.fixture
async def email(teacher):
    return (await teacher.root.get("/me")).json()["email"]


@pytest.fixture
async def reset_body(anonymous, email, mails):
    await anonymous.post("/auth/reset-request", json={"email": email})
    return {"token": extract_token(mails[0].body), "password": "new password"}


def extract_token(mail_body):
    return re.search(r"token=(\S+)", mail_body)[1]


async def test_link_sent_by_smtp_sets_the_password(anonymous, email, smtp_inbox):
    await anonymous.post("/auth/reset-request", json={"email": email})
    token = extract_token(smtp_inbox.messages[0].get_content())

    await anonymous.post("/auth/reset", json={"token": token, "password": "new password"})

    login = await anonymous.post("/auth/login", json={"email": email, "password": "new password"})
    assert login.status_code == 200


async def test_unknown_address_gets_the_same_reply_and_no_mail(anonymous, mails):
    response = await anonymous.post("/auth/reset-request", json={"email": "x@example.com"})

    assert (response.status_code, mails) == (204, [])


async def test_link_works_once(anonymous, reset_body):
    await anonymous.post("/auth/reset", json=reset_body)

    response = await anonymous.post("/auth/reset", json=reset_body)

    assert response.json()["code"] == "reset_link_invalid"


async def test_link_expires_after_an_hour(anonymous, reset_body, clock):
    clock.advance(timedelta(hours=1))

    response = await anonymous.post("/auth/reset", json=reset_body)

    assert response.json()["code"] == "reset_link_invalid"


async def test_reset_revokes_existing_sessions(anonymous, reset_body, teacher):
    await anonymous.post("/auth/reset", json=reset_body)

    assert (await teacher.root.get("/me")).status_code == 401
