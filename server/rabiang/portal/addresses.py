"""Reads the addresses that admins type. Nothing here, or elsewhere on the server, fetches them."""

import re
from collections.abc import Iterator
from functools import lru_cache
from urllib.parse import urlsplit

from rabiang.core.errors import InvalidInputError
from rabiang.core.links import normalise_web_link
from rabiang.portal.errors import PortalErrorCode
from rabiang.portal.schemas import PastedLink, PastedLinkStatus

MAX_TITLE_LENGTH = 120
MAX_ADDRESS_LENGTH = 2_000
REFUSED_SCHEMES = frozenset(
    {"javascript", "vbscript", "data", "blob", "about", "file", "content", "intent", "android-app"}
)
APP_LINK = re.compile(r"(?P<scheme>[A-Za-z][A-Za-z0-9+.-]*):[^\s\x00-\x1f]*")
# A file name such as `manual.pdf` has the shape of a domain.
FILE_EXTENSION = r"(?:pdf|docx?|xlsx?|pptx?|jpe?g|png)\b"
# An explicit scheme may follow Thai text with no space. A bare domain must start a word.
PASTED_ADDRESS = re.compile(
    r"https?://\S+"
    rf"|(?<![^\s,;(<])(?:[\wก-๙-]{{1,63}}\.){{1,8}}(?!{FILE_EXTENSION})(?:[a-z]{{2,24}}|ไทย)"
    r"(?::\d+)?(?:[/?#]\S*)?(?=\.?(?:[\s,;)>]|$))",
    re.IGNORECASE,
)
# A number with no space after it is a marker only before a title, unlike in `1.example.com`.
LIST_MARKER = re.compile(r"^\s*(?:(?:[-*•]|\d{1,3}[.)])\s+|\d{1,2}[.)](?=\D.*(?:\s\S|://)))")
TITLE_SEPARATORS = ' \t,;:|-–—()<>[]"'


def normalise_app_link(text: str) -> str:
    """Accept a custom-scheme link such as `line://`, or a web link that an app claims."""
    address = text.strip()
    match = APP_LINK.fullmatch(address)
    scheme = match["scheme"].lower() if match else None
    error = InvalidInputError(
        PortalErrorCode.PORTAL_INVALID_APP_LINK, f"app_url has scheme={scheme}", field="appUrl"
    )
    if scheme in REFUSED_SCHEMES:
        raise error
    if scheme and scheme not in ("http", "https"):
        return scheme + address[len(scheme) :]
    try:
        return normalise_web_link(address)
    except ValueError:
        raise error from None


# Every read of the Portal formats each item's address.
@lru_cache(maxsize=10_000)
def format_host(url: str) -> str:
    host = (urlsplit(url).hostname or "").removeprefix("www.")
    try:
        return host.encode().decode("idna")
    except UnicodeError:
        return host


def remove_trailing_punctuation(address: str) -> str:
    address = address.rstrip('.,;>"')
    return address.removesuffix(")") if address.count(")") > address.count("(") else address


def format_title(text: str) -> str:
    title = " ".join(text.split()).strip(TITLE_SEPARATORS)
    # Stripping separators also removes the bracket that ends `Timetable (M2)`.
    return (f"{title})" if title.count("(") > title.count(")") else title)[:MAX_TITLE_LENGTH]


def build_invalid_link(line_number: int, text: str) -> PastedLink:
    title = text.strip()[:MAX_TITLE_LENGTH]
    status = PastedLinkStatus.INVALID
    return PastedLink(line_number=line_number, title=title, url=None, host=None, status=status)


def parse_address(line_number: int, address: str, title: str) -> PastedLink:
    try:
        url = normalise_web_link(remove_trailing_punctuation(address))
    except ValueError:
        return build_invalid_link(line_number, address)
    if len(url) > MAX_ADDRESS_LENGTH:
        return build_invalid_link(line_number, address)
    host = format_host(url)
    return PastedLink(
        line_number=line_number,
        title=title or host[:MAX_TITLE_LENGTH],
        url=url,
        host=host,
        status=PastedLinkStatus.NEW,
    )


def iterate_pasted_links(text: str) -> Iterator[PastedLink]:
    """Yield each address with the text beside it as its title, and each line that has none."""
    for line_number, typed_line in enumerate(text.splitlines(), start=1):
        line = LIST_MARKER.sub("", typed_line)
        matches = list(PASTED_ADDRESS.finditer(line))
        # Beside an explicit address, `Code.org` is a title.
        matches = [match for match in matches if "://" in match[0]] or matches
        if line.strip() and not matches:
            yield build_invalid_link(line_number, line)
        title_start = 0
        for match in matches:
            title = format_title(line[title_start : match.start()])
            if len(matches) == 1:
                title = title or format_title(line[match.end() :])
            yield parse_address(line_number, match[0], title)
            title_start = match.end()
