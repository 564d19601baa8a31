from functools import cache, lru_cache
from hashlib import sha256
from uuid import UUID

import jwt

from rabiang.core.errors import CoreErrorCode, UnauthenticatedError

ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 20_000


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)


def encode_access_token(secret_key: str, login_session_id: UUID) -> str:
    """The token only names a login session. Its expiry and revocation are in the database."""
    return jwt.encode({"sid": str(login_session_id)}, load_signing_key(secret_key), ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_access_token(secret_key: str, token: str) -> UUID:
    """Cached, because a token's meaning never changes. Callers still check its login session."""
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(
            CoreErrorCode.UNAUTHENTICATED, "the bearer token is missing or invalid"
        ) from error
    return UUID(claims["sid"])


def hash_random_token(token: str) -> str:
    """Digest of a high-entropy token, for storage. Not for passwords."""
    return sha256(token.encode()).hexdigest()
