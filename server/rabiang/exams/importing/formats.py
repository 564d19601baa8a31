"""Detects the format of a file from its content, and runs that format's parser."""

import csv
import re
from bisect import bisect_right

from rabiang.core.errors import InvalidInputError, TooLargeError
from rabiang.exams.importing.drafts import ParsedFile, SourceLine
from rabiang.exams.importing.gift import has_gift_syntax, parse_gift
from rabiang.exams.importing.limits import MAX_LINE_COUNT, MAX_ROW_COUNT, MAX_TEXT_BYTES
from rabiang.exams.importing.paper import parse_paper
from rabiang.exams.importing.source_text import clean_text
from rabiang.exams.importing.spreadsheet import parse_header, parse_spreadsheet
from rabiang.exams.importing.word import read_document
from rabiang.files import imports
from rabiang.files.body_limit import build_file_too_large_error
from rabiang.files.errors import FileErrorCode

HEADER_SEARCH_LINE_COUNT = 20
LINE_BREAK = re.compile(r"\r\n|[\r\n\v\f\x85\u2028\u2029]")


def clean_lines(lines: list[SourceLine]) -> list[SourceLine]:
    if len(lines) > MAX_LINE_COUNT:
        raise TooLargeError(
            FileErrorCode.TOO_MANY_ROWS,
            f"line_count={len(lines)} exceeds max_line_count={MAX_LINE_COUNT}",
            field="file",
            params={"maxRows": f"{MAX_LINE_COUNT:,}"},
        )
    if sum(len(line.text.encode()) for line in lines) > MAX_TEXT_BYTES:
        raise build_file_too_large_error(MAX_TEXT_BYTES)
    return [SourceLine(line.number, clean_text(line.text)) for line in lines]


def has_table_header(lines: list[SourceLine]) -> bool:
    text = "\n".join(line.text for line in lines[:HEADER_SEARCH_LINE_COUNT])
    try:
        return any(parse_header(row.cells) for row in imports.iterate_delimited_rows(text))
    except csv.Error:
        return False


def parse_lines(lines: list[SourceLine]) -> ParsedFile:
    """Parse as a typed paper, unless more questions are found by parsing as GIFT."""
    paper = parse_paper(lines)
    if not has_gift_syntax("\n".join(line.text for line in lines)):
        return paper
    gift = parse_gift(lines)
    paper_question_count = sum(len(draft.choices) > 1 for draft in paper.drafts)
    return paper if paper_question_count > len(gift.drafts) else gift


def parse_word_document(content: bytes) -> ParsedFile:
    document_lines, problems = read_document(content)
    lines = clean_lines(document_lines)
    if has_table_header(lines):
        rows = [
            imports.TableRow(None, line.number, [cell.strip() for cell in line.text.split("\t")])
            for line in lines
        ]
        parsed_file = parse_spreadsheet(imports.collect_rows(rows, MAX_ROW_COUNT))
    else:
        parsed_file = parse_lines(lines)
    first_line_numbers = [draft.line.number for draft in parsed_file.drafts]
    for problem in problems:
        draft_index = bisect_right(first_line_numbers, problem.line_number) - 1
        owner = parsed_file.drafts[draft_index] if draft_index >= 0 else parsed_file
        owner.problems.append(problem)
    return parsed_file


def parse_file(content: bytes, file_name: str) -> ParsedFile:
    if not content:
        raise InvalidInputError(FileErrorCode.FILE_EMPTY, "size_bytes=0", field="file")
    if content.startswith(imports.ZIP_SIGNATURE):
        if any(name.startswith("word/") for name in imports.list_archive_members(content)):
            return parse_word_document(content)
        return parse_spreadsheet(imports.read_table(content, MAX_ROW_COUNT))
    if len(content) > MAX_TEXT_BYTES:
        raise build_file_too_large_error(MAX_TEXT_BYTES)
    texts = LINE_BREAK.split(imports.decode_text(content), maxsplit=MAX_LINE_COUNT)
    lines = clean_lines([SourceLine(number, text) for number, text in enumerate(texts, start=1)])
    if has_table_header(lines) or file_name.lower().endswith((".csv", ".tsv")):
        return parse_spreadsheet(imports.read_table(content, MAX_ROW_COUNT))
    return parse_lines(lines)
