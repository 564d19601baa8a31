import hmac
from base64 import b64encode
from uuid import uuid4

from pydantic import SecretStr

from rabiang.meetings.turn import issue_ice_servers


async def test_turn_credential_is_the_hmac_of_the_username(runtime, clock):
    overrides = {"turn_urls": ["turn:turn.example.com"], "turn_secret": SecretStr("shared")}

    [server] = issue_ice_servers(runtime.settings.model_copy(update=overrides), uuid4(), clock.time)

    assert (
        server.credential
        == b64encode(hmac.digest(b"shared", server.username.encode(), "sha1")).decode()
    )
