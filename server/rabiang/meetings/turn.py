import hmac
from base64 import b64encode
from datetime import datetime, timedelta
from uuid import UUID

from rabiang.core.settings import Settings
from rabiang.meetings.events import IceServer

# A relay that outlives its credentials fails, and the phone then rejoins with new ones.
CREDENTIAL_LIFETIME = timedelta(hours=8)


def issue_ice_servers(settings: Settings, user_id: UUID, now: datetime) -> list[IceServer]:
    """Credentials in the format of coturn's `use-auth-secret`."""
    if not settings.turn_urls:
        return []
    username = f"{int((now + CREDENTIAL_LIFETIME).timestamp())}:{user_id}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    return [
        IceServer(urls=settings.turn_urls, username=username, credential=b64encode(digest).decode())
    ]
