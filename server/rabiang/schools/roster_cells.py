"""Reading of single roster values: column headings, names, levels and rooms."""

import re
import unicodedata
from dataclasses import dataclass
from enum import Enum, auto

from rabiang.core.curriculum import Level
from rabiang.core.text import fold_for_search


class Column(Enum):
    STUDENT_CODE = auto()
    PREFIX = auto()
    # A first name when there is a LAST_NAME column, and otherwise the whole name.
    NAME = auto()
    LAST_NAME = auto()
    LEVEL = auto()
    ROOM = auto()
    ROLL_NUMBER = auto()
    # The roll number in one room's list, and only a row count in a list of several rooms.
    SEQUENCE = auto()


# Matched against the whole heading, without its spaces and punctuation.
HEADING_PATTERNS = {
    Column.STUDENT_CODE: "(เลข|รหัส)(ประจำตัว(นักเรียน)?|นักเรียน)|รหัส|(student)?id|student(code|no)",
    Column.PREFIX: "คำนำหน้า(ชื่อ|นาม)?|(name)?prefix|title",
    Column.NAME: "ชื่อ(จริง|(และ)?(นาม|ชื่อ)?สกุล)?(นักเรียน)?|(first|full|student|given)?name",
    Column.LAST_NAME: "(นาม|ชื่อ)?สกุล|(last|sur|family)name",
    Column.LEVEL: "(ระดับ)?ชั้น(เรียน|ปี)?(ห้อง)?|level|grade|class|homeroom",
    Column.ROOM: "ห้อง(เรียน|ที่)?|room(no|number)?",
    Column.ROLL_NUMBER: "เลขที่|roll(no|number)?",
    Column.SEQUENCE: "ลำดับ(ที่)?|ที่|no|number",
}
HEADING = re.compile(
    "|".join(f"(?P<{column.name}>{pattern})" for column, pattern in HEADING_PATTERNS.items())
)
NOT_A_LETTER = re.compile("[^a-z\u0e01-\u0e4e]")

# The official form of each prefix, and the ways to type it. Some names begin with "นาง" or "Miss",
# so those need a space after them.
PREFIX_PATTERNS = {
    "เด็กชาย": r"เด็กชาย|ด\. ?ช\.?|ดช[. ]",
    "เด็กหญิง": r"เด็กหญิง|ด\. ?ญ\.?|ดญ[. ]",
    "นางสาว": r"นางสาว|น\. ?ส\.?|นส[. ]",
    "นาย": r"นาย(?![ะ-ฺ็-๎])",
    "นาง": "นาง ",
    "สามเณร": "สามเณร",
    "Mr.": "Mr[. ]",
    "Ms.": "Ms[. ]",
    "Miss": "Miss ",
    "Master": "Master ",
}
PREFIXES = {prefix: re.compile(pattern) for prefix, pattern in PREFIX_PATTERNS.items()}
SHORT_PREFIXES = {"เด็กชาย": "ด.ช.", "เด็กหญิง": "ด.ญ.", "นางสาว": "น.ส."}

# A bare "ม" or "ป" counts only at the start of a word, so that "รวม 3 คน" is no level.
LEVEL = re.compile(
    r"(?P<stage>(?:ประถม|มัธยม)(?:ศึกษา)? ?(?:ปีที่|ปี)?|[ปม]\.|(?:(?<=ชั้น)|(?<![ก-๎a-z]))[ปมpm]\.?)"
    r" ?(?P<year>[1-6])(?!\d)(?: ?[/_-] ?(?P<room>\d+))?"
)
ROOM = re.compile(r"(?:ห้อง(?:เรียน)?(?:ที่)?|room) ?:? ?(\d+)")


@dataclass(frozen=True, slots=True)
class RoomLabel:
    level: Level | None = None
    room_number: int | None = None


def classify_heading(cell: str) -> Column | None:
    match = HEADING.fullmatch(NOT_A_LETTER.sub("", fold_for_search(cell)))
    return Column[match.lastgroup] if match and match.lastgroup else None


def normalise_cell(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).replace("\u200b", "").split())


def split_prefix(name: str) -> tuple[str, str]:
    """Return the official form of the prefix that `name` starts with, or "", and the rest."""
    padded_name = f"{name} "
    for prefix, pattern in PREFIXES.items():
        if match := pattern.match(padded_name):
            return prefix, padded_name[match.end() :].strip()
    return "", name


def build_display_name(prefix: str, first_name: str, last_name: str) -> str:
    separator = " " if prefix.isascii() else ""
    return f"{SHORT_PREFIXES.get(prefix, prefix)}{separator}{first_name} {last_name}".strip()


def parse_room_label(text: str) -> RoomLabel:
    """Read "ม.2/3", "M2" or "ชั้นมัธยมศึกษาปีที่ 2 ห้องที่ 3". An absent part is None."""
    folded_text = fold_for_search(text)
    level_match, room_match = LEVEL.search(folded_text), ROOM.search(folded_text)
    room = (level_match and level_match["room"]) or (room_match and room_match[1])
    room_number = int(room[:10]) if room else None
    if level_match is None:
        return RoomLabel(None, room_number)
    stage = "P" if level_match["stage"][0] in "ปp" else "M"
    return RoomLabel(Level(stage + level_match["year"]), room_number)
