"""Turns a roster file into students and row errors. It blocks, so call it in a thread."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

from rabiang.core.errors import InvalidInputError
from rabiang.core.text import fold_for_search
from rabiang.files.imports import TableRow, read_table
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.roster_cells import Column, RoomLabel, parse_room_label, split_prefix
from rabiang.schools.roster_rows import (
    STUDENT_CODE,
    Header,
    RowError,
    find_full_name,
    list_student_codes,
    read_digits,
    read_header,
    read_student,
)
from rabiang.schools.schemas import (
    MAX_ROSTER_ROW_COUNT,
    ImportedStudent,
    RosterRowError,
    RosterRowErrorCode,
)
from rabiang.schools.student_codes import get_student_key

# How a title, total or signature row begins.
NOTE = re.compile(
    r"(รวม|total|ชั้น|ห้อง|ห้องที่|ชาย|หญิง):?$|(รวม|total)[ \d:]|รวม(ทั้ง|นักเรียน|จำนวน|ชาย|หญิง)"
    r"|(ชาย|หญิง) ?\d|จำนวน|รายชื่อ|บัญชี|ปีการศึกษา|ภาคเรียน|ครูประจำ|ครูที่ปรึกษา|ลงชื่อ|หมายเหตุ"
)
# A title that names a level outside P1 to M6 still ends the list above it.
OTHER_LEVEL = re.compile(r"ชั้น ?(อนุบาล|อ\.|เตรียม)|^(อนุบาล|อ\.) ?\d|ปว[ชส]")


@dataclass(frozen=True, slots=True)
class ParsedRoster:
    students: list[ImportedStudent]
    errors: list[RosterRowError]


def has_prefixed_name(cells: list[str]) -> bool:
    return any(split_prefix(cell)[0] for cell in cells)


def is_student_row(header: Header | None, cells: list[str]) -> bool:
    """Tell a student's row, complete or not, from a title, total or signature row."""
    filled_cells = [cell for cell in cells if cell]
    is_note = NOTE.match(fold_for_search(filled_cells[0])) is not None
    if header is None:
        has_code = any(STUDENT_CODE.match(read_digits(cell)) for cell in filled_cells)
        return has_code and has_prefixed_name(filled_cells) and not is_note
    name = header.get_cell(cells, Column.NAME)
    if list_student_codes(header, cells):
        return not is_note or has_prefixed_name([name, header.get_cell(cells, Column.PREFIX)])
    # Without a room column, only a title names a level. It often names the teacher too.
    is_title = not header.has_room_column and parse_room_label(" ".join(cells)).level is not None
    if not name or is_note or is_title or NOTE.match(name):
        return False
    return len(filled_cells) > 1 or has_prefixed_name([name])


def apply_title(title: RoomLabel, text: str) -> RoomLabel:
    label = parse_room_label(text)
    if label.level:
        is_same_list = label.level == title.level and label.room_number is None
        return title if is_same_list else label
    if OTHER_LEVEL.search(fold_for_search(text)):
        return RoomLabel()
    return RoomLabel(title.level, label.room_number) if label.room_number is not None else title


def read_sheet(
    rows: Iterable[TableRow], title: RoomLabel
) -> Iterator[tuple[TableRow, Header | None, ImportedStudent | RosterRowErrorCode]]:
    header: Header | None = None
    for row in rows:
        has_student_code = header and list_student_codes(header, row.cells)
        if not has_student_code and (next_header := read_header(row.cells)):
            header = next_header
        elif not is_student_row(header, row.cells):
            title = apply_title(title, " ".join(row.cells))
        elif header is None:
            yield row, header, RosterRowErrorCode.HEADER_MISSING
        else:
            try:
                yield row, header, read_student(header, row.cells, title)
            except RowError as error:
                yield row, header, error.code


def parse_roster(content: bytes, default_room: RoomLabel) -> ParsedRoster:
    """`default_room` applies to rows for which the file names no homeroom."""
    rows = read_table(content, MAX_ROSTER_ROW_COUNT)
    if not any(read_header(row.cells) for row in rows):
        raise InvalidInputError(
            SchoolErrorCode.ROSTER_HEADER_MISSING,
            "no row has both a student ID heading and a name heading",
            field="file",
        )
    has_several_sheets = rows[0].sheet_name != rows[-1].sheet_name
    students: dict[str, ImportedStudent] = {}
    errors: list[RosterRowError] = []
    for sheet_name, sheet_rows in groupby(rows, key=lambda row: row.sheet_name):
        title = apply_title(default_room, sheet_name or "")
        for row, header, result in read_sheet(sheet_rows, title):
            if isinstance(result, RosterRowErrorCode):
                code = result
            elif get_student_key(result.student_code) in students:
                code = RosterRowErrorCode.STUDENT_CODE_DUPLICATE
            else:
                students[get_student_key(result.student_code)] = result
                continue
            shown_sheet_name = sheet_name if has_several_sheets else None
            errors.append(
                RosterRowError(
                    line_number=row.line_number,
                    code=code,
                    name=find_full_name(header, row.cells) if header else None,
                    sheet_name=shown_sheet_name,
                )
            )
    return ParsedRoster(list(students.values()), errors)
