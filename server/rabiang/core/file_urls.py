"""Signed file URLs. A response that may show a file to a member signs its URL for that member."""

import hmac
from uuid import UUID

SIGNATURE_LENGTH = 32


def sign_file_access(secret_key: str, file_id: UUID, membership_id: UUID) -> str:
    message = b"file:" + file_id.bytes + membership_id.bytes
    return hmac.digest(secret_key.encode(), message, "sha256").hex()[:SIGNATURE_LENGTH]


def build_file_url(secret_key: str, file_id: UUID, membership_id: UUID, *, thumbnail: bool) -> str:
    """Return the URL relative to the API's address."""
    signature = sign_file_access(secret_key, file_id, membership_id)
    url = f"/files/{file_id}?membershipId={membership_id}&signature={signature}"
    return f"{url}&thumbnail=true" if thumbnail else url
