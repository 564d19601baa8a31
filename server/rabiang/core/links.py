import re
from typing import Annotated

from pydantic import AfterValidator, HttpUrl, StringConstraints, ValidationError
from pydantic_core import PydanticCustomError

from rabiang.core.errors import CoreErrorCode

# A colon that is followed by a port number does not end a scheme.
SCHEME = re.compile(r"^[a-z][a-z0-9+.-]*:(?!\d+(/|$))", re.IGNORECASE)


def normalise_web_link(text: str) -> str:
    """Return `text` as an absolute http(s) URL, assuming https when it has no scheme.

    Raises `PydanticCustomError`, a `ValueError`, for any other scheme or a malformed address.
    """
    address = text.strip()
    has_scheme = SCHEME.match(address) is not None
    error = PydanticCustomError(CoreErrorCode.INVALID_LINK.value, "expected an http(s) address")
    try:
        url = HttpUrl(address if has_scheme else f"https://{address}")
    except ValidationError:
        raise error from None
    if url.username or (not has_scheme and "." not in (url.host or "")):
        raise error
    return str(url)


WebLink = Annotated[str, StringConstraints(max_length=2_000), AfterValidator(normalise_web_link)]
