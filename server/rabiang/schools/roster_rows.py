"""Reading of one student's row. Only the columns named in `Column` are ever read."""

import re
from dataclasses import dataclass

from rabiang.core.text import fold_for_search
from rabiang.schools.roster_cells import (
    Column,
    RoomLabel,
    classify_heading,
    normalise_cell,
    parse_room_label,
    split_prefix,
)
from rabiang.schools.schemas import (
    MAX_NAME_LENGTH,
    MAX_PREFIX_LENGTH,
    MAX_ROLL_NUMBER,
    MAX_ROOM_NUMBER,
    STUDENT_CODE_PATTERN,
    ImportedStudent,
    RosterRowErrorCode,
)

STUDENT_CODE = re.compile(STUDENT_CODE_PATTERN)
# As spreadsheets write it: "12", "'012", "12.", "12.0" or "4,201".
WHOLE_NUMBER = re.compile(r"'?([0-9]{1,20}|[0-9]{1,3}(?:,[0-9]{3}){1,2})(?:\.0{0,2})?")
# A heading merged over the prefix, first name and surname leaves two blank headings after it.
MAX_MERGED_CELL_COUNT = 2


class RowError(Exception):
    def __init__(self, code: RosterRowErrorCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True, slots=True)
class Header:
    # The first of each kind, because later name columns belong to guardians.
    indexes: dict[Column, int]
    # The national register gives the national ID and the student ID the same heading.
    student_code_indexes: list[int]
    merged_name_indexes: list[int]
    has_room_column: bool

    def get_cell(self, cells: list[str], column: Column) -> str:
        index = self.indexes.get(column)
        return "" if index is None else get_cell(cells, index)


def get_cell(cells: list[str], index: int) -> str:
    return normalise_cell(cells[index]) if index < len(cells) else ""


def read_header(cells: list[str]) -> Header | None:
    columns = [classify_heading(cell) for cell in cells]
    indexes = {column: columns.index(column) for column in columns if column}
    if Column.STUDENT_CODE not in indexes or Column.NAME not in indexes:
        return None
    has_room_column = Column.LEVEL in indexes or Column.ROOM in indexes
    if Column.SEQUENCE in indexes and not has_room_column:
        indexes.setdefault(Column.ROLL_NUMBER, indexes[Column.SEQUENCE])
    merged_name_indexes = []
    for offset in range(1, MAX_MERGED_CELL_COUNT + 1):
        if get_cell(cells, indexes[Column.NAME] + offset):
            break
        merged_name_indexes.append(indexes[Column.NAME] + offset)
    code_indexes = [index for index, column in enumerate(columns) if column is Column.STUDENT_CODE]
    return Header(indexes, code_indexes, merged_name_indexes, has_room_column)


def read_digits(cell: str) -> str:
    match = WHOLE_NUMBER.fullmatch(fold_for_search(cell))
    return match[1].replace(",", "") if match else ""


def list_student_codes(header: Header, cells: list[str]) -> list[str]:
    """A 13-digit national ID is too long to be in the result."""
    candidates = {read_digits(get_cell(cells, index)) for index in header.student_code_indexes}
    return [candidate for candidate in candidates if STUDENT_CODE.match(candidate)]


def read_student_code(header: Header, cells: list[str]) -> str:
    student_codes = list_student_codes(header, cells)
    if len(student_codes) > 1:
        raise RowError(RosterRowErrorCode.STUDENT_CODE_AMBIGUOUS)
    if student_codes:
        return student_codes[0]
    if get_cell(cells, header.student_code_indexes[-1]):
        raise RowError(RosterRowErrorCode.STUDENT_CODE_INVALID)
    raise RowError(RosterRowErrorCode.STUDENT_CODE_MISSING)


def read_name(header: Header, cells: list[str]) -> tuple[str, str, str]:
    """Return the prefix, first name and last name. Some students have no last name."""
    name = header.get_cell(cells, Column.NAME)
    last_name = header.get_cell(cells, Column.LAST_NAME)
    for index in header.merged_name_indexes:
        bare_name = split_prefix(name)[1]
        if not bare_name or (Column.LAST_NAME not in header.indexes and " " not in bare_name):
            name = f"{name} {get_cell(cells, index)}".strip()
    typed_prefix = header.get_cell(cells, Column.PREFIX)
    prefix, first_name = split_prefix(name)
    if typed_prefix:
        column_prefix = split_prefix(typed_prefix)[0] or typed_prefix
        if prefix != column_prefix:
            prefix, first_name = column_prefix, name
    if not last_name:
        first_name, _, last_name = first_name.partition(" ")
    whole_name = prefix + first_name + last_name
    if (
        not first_name
        or max(len(first_name), len(last_name)) > MAX_NAME_LENGTH
        or len(prefix) > MAX_PREFIX_LENGTH
        or not whole_name.isprintable()
        # Digits mean shifted columns, which could put a national ID here.
        or any(character.isdigit() for character in whole_name)
    ):
        raise RowError(RosterRowErrorCode.NAME_INVALID)
    return prefix, first_name, "" if last_name == "-" else last_name


def find_full_name(header: Header, cells: list[str]) -> str | None:
    try:
        return " ".join(filter(None, read_name(header, cells)))
    except RowError:
        return None


def read_room(header: Header, cells: list[str], title: RoomLabel) -> RoomLabel:
    """The row's own cells outrank the `title` above its list."""
    level_cell = header.get_cell(cells, Column.LEVEL)
    room_cell = header.get_cell(cells, Column.ROOM)
    level_label = parse_room_label(level_cell)
    room_digits = read_digits(room_cell)
    room_label = RoomLabel(None, int(room_digits)) if room_digits else parse_room_label(room_cell)
    levels = {level_label.level, room_label.level} - {None}
    room_numbers = {level_label.room_number, room_label.room_number} - {None}
    if len(levels) > 1 or (level_cell and not levels):
        raise RowError(RosterRowErrorCode.LEVEL_INVALID)
    if len(room_numbers) > 1 or (room_cell and room_label.room_number is None):
        raise RowError(RosterRowErrorCode.ROOM_INVALID)
    level = next(iter(levels), title.level)
    # A title such as "ชั้น ป.4" or a level column alone means a school with one room a level.
    default_room_number = None if Column.ROOM in header.indexes else 1
    if title.level in (level, None) and title.room_number is not None:
        default_room_number = title.room_number
    return RoomLabel(level, next(iter(room_numbers), default_room_number))


def read_roll_number(header: Header, cells: list[str]) -> int | None:
    cell = header.get_cell(cells, Column.ROLL_NUMBER)
    if cell in ("", "-"):
        return None
    roll_number = int(read_digits(cell) or 0)
    if not 1 <= roll_number <= MAX_ROLL_NUMBER:
        raise RowError(RosterRowErrorCode.ROLL_NUMBER_INVALID)
    return roll_number


def read_student(header: Header, cells: list[str], title: RoomLabel) -> ImportedStudent:
    student_code = read_student_code(header, cells)
    prefix, first_name, last_name = read_name(header, cells)
    room = read_room(header, cells, title)
    if room.level is None:
        raise RowError(RosterRowErrorCode.LEVEL_INVALID)
    if room.room_number is None or not 1 <= room.room_number <= MAX_ROOM_NUMBER:
        raise RowError(RosterRowErrorCode.ROOM_INVALID)
    return ImportedStudent(
        student_code=student_code,
        name_prefix=prefix,
        first_name=first_name,
        last_name=last_name,
        level=room.level,
        room_number=room.room_number,
        roll_number=read_roll_number(header, cells),
    )
