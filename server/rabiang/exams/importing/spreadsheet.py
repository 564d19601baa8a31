"""Parses a table with one question a row. Columns are found by their headers."""

import re
from dataclasses import dataclass
from itertools import groupby

from rabiang.core.text import fold_for_search
from rabiang.exams.importing.drafts import ParsedFile, QuestionDraft, SourceLine, TypedKey
from rabiang.exams.importing.labels import LABEL, find_leading_marker, parse_label
from rabiang.exams.importing.number_formats import apply_number_format
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode
from rabiang.exams.importing.source_text import clean_text
from rabiang.files.imports import TableRow

HEADER_PATTERNS = {
    "stem": re.compile(r"คำถาม|โจทย์|ข้อคำถาม|ข้อสอบ|question(text)?|stem|q"),
    "key": re.compile(
        r"เฉลย|ตอบ|(คำตอบ|ข้อ)(ที่)?ถูก(ต้อง)?|คำตอบ|(correct)?answer(key)?|key|correct(option|choice)?"
    ),
    "explanation": re.compile(r"(คำ)?อธิบาย(เฉลย)?|เหตุผล|(answer)?explanation|feedback"),
    "standard": re.compile(r"มาตรฐาน(การเรียนรู้)?(/ตัวชี้วัด)?|standard(code)?"),
    "indicator": re.compile(r"ตัวชี้วัด|indicator"),
    "passage": re.compile(r"บทอ่าน|บทความ|ข้อความ|สถานการณ์|passage"),
}
CHOICE_HEADER = re.compile(
    rf"(?:ตัวเลือก(?:ที่)?|ข้อ|คำตอบ(?:ที่)?|choice|option|answer)?(?P<label>{LABEL})"
)


@dataclass(frozen=True, slots=True)
class TableHeader:
    column_indexes: dict[str, int]
    # The column index of each choice label, in label order.
    choice_column_indexes: dict[str, int]


def parse_header(cells: list[str]) -> TableHeader | None:
    column_indexes: dict[str, int] = {}
    choice_columns = []
    for column_index, cell in enumerate(cells):
        name = re.sub(r"[\s_.():*-]", "", fold_for_search(cell))
        for field_name, pattern in HEADER_PATTERNS.items():
            if pattern.fullmatch(name):
                column_indexes.setdefault(field_name, column_index)
        if (match := CHOICE_HEADER.fullmatch(name)) and (label := parse_label(match["label"])):
            choice_columns.append((label[1], match["label"], column_index))
    if "stem" not in column_indexes or len(choice_columns) < 2:
        return None
    return TableHeader(column_indexes, {label: index for _, label, index in sorted(choice_columns)})


def remove_labels(choices: list[str]) -> list[str]:
    """Remove labels that were typed into the cells, if every choice has its own."""
    markers = [find_leading_marker(choice) for choice in choices]
    texts = [
        choices[index][marker.end :].strip()
        for index, marker in enumerate(markers)
        if marker and marker.index == index and not marker.has_key_mark
    ]
    return texts if len(texts) == len(choices) and all(texts) else choices


def build_draft(header: TableHeader, row: TableRow, line: SourceLine) -> QuestionDraft:
    cells = dict(enumerate(map(clean_text, row.cells)))
    used_indexes = {*header.column_indexes.values(), *header.choice_column_indexes.values()}
    displayed_values = {
        index: apply_number_format(cells[index], row.number_formats[index])
        for index in used_indexes & row.number_formats.keys()
    }
    cells |= {index: value for index, value in displayed_values.items() if value}
    fields = {name: cells.get(index, "") for name, index in header.column_indexes.items()}
    choices = [cells.get(index, "") for index in header.choice_column_indexes.values()]
    while choices and not choices[-1]:
        choices.pop()
    draft = QuestionDraft(
        line,
        stem=fields["stem"],
        choices=remove_labels(choices),
        labels=list(header.choice_column_indexes)[: len(choices)],
        keys=[TypedKey(line, fields["key"])] if fields.get("key") else [],
        passage=fields.get("passage", ""),
        explanation=fields.get("explanation", ""),
        curriculum_tags=[fields[name] for name in ("standard", "indicator") if fields.get(name)],
    )
    if None in displayed_values.values():
        draft.report_problem(ProblemCode.CELL_FORMAT_NOT_IMPORTED)
    return draft


def build_line(row: TableRow) -> SourceLine:
    return SourceLine(row.line_number, " ".join(row.cells))


def read_sheet(parsed_file: ParsedFile, rows: list[TableRow]) -> None:
    header = None
    for row in rows:
        if row_header := parse_header(row.cells):
            header = row_header
        elif header:
            draft = build_draft(header, row, build_line(row))
            if draft.stem or draft.choices:
                parsed_file.drafts.append(draft)
            # A row that holds only its number is an unused row of a template.
            elif not draft.line.text.strip().isdigit():
                parsed_file.report_problem(ProblemCode.UNRECOGNISED_TEXT, draft.line)
        elif not parsed_file.drafts:
            parsed_file.heading_lines.append(build_line(row))
    if header is None:
        parsed_file.report_problem(ProblemCode.MISSING_HEADER, build_line(rows[0]))


def parse_spreadsheet(rows: list[TableRow]) -> ParsedFile:
    parsed_file = ParsedFile()
    for _, sheet_rows in groupby(rows, key=lambda row: row.sheet_name):
        read_sheet(parsed_file, list(sheet_rows))
    return parsed_file
