"""Reads a .docx into the lines of a typed paper."""

from io import BytesIO
from zipfile import ZipFile

from docx import Document
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn
from docx.oxml.xmlchemy import BaseOxmlElement

from rabiang.exams.importing.drafts import SourceLine, build_problem
from rabiang.exams.importing.limits import MAX_DOCUMENT_XML_BYTES
from rabiang.exams.importing.schemas import QuestionImportProblem
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode
from rabiang.exams.importing.scripts import format_subscript, format_superscript
from rabiang.exams.importing.word_numbering import ListNumberer, get_value
from rabiang.files.body_limit import build_file_too_large_error
from rabiang.files.imports import refuse_damaged_file

ALTERNATE_CONTENT = "{http://schemas.openxmlformats.org/markup-compatibility/2006}AlternateContent"
PROBLEM_BY_TAG = {
    qn("w:drawing"): ProblemCode.IMAGE_NOT_IMPORTED,
    qn("w:pict"): ProblemCode.IMAGE_NOT_IMPORTED,
    ALTERNATE_CONTENT: ProblemCode.IMAGE_NOT_IMPORTED,
    qn("m:oMath"): ProblemCode.EQUATION_NOT_IMPORTED,
    # MathType and Equation Editor embed an object. The Symbol font has no Unicode text.
    qn("w:object"): ProblemCode.EQUATION_NOT_IMPORTED,
    qn("w:sym"): ProblemCode.EQUATION_NOT_IMPORTED,
}
TEXT_BY_TAG = {
    qn("w:tab"): "\t",
    qn("w:br"): "\n",
    qn("w:cr"): "\n",
    qn("w:noBreakHyphen"): "-",
}
# Properties hold tab stops, and the others hold text that tracked changes removed.
SKIPPED_TAGS = {qn("w:pPr"), qn("w:rPr"), qn("w:del"), qn("w:moveFrom")}


class DocumentReader:
    """Numbers each paragraph, and each table row that has one paragraph a cell, as one line."""

    def __init__(self, numberer: ListNumberer) -> None:
        self.numberer = numberer
        self.lines: list[SourceLine] = []
        self.problems: list[QuestionImportProblem] = []
        self.line_problem_codes: set[ProblemCode] = set()
        self.line_number = 0

    def read_blocks(self, parent: BaseOxmlElement) -> None:
        for element in parent:
            if element.tag == qn("w:p"):
                self.append_line(self.read_paragraph(element))
            elif element.tag == qn("w:tr"):
                self.read_row(element)
            elif element.tag not in SKIPPED_TAGS:
                self.read_blocks(element)

    def read_row(self, row: BaseOxmlElement) -> None:
        cell_blocks = [
            [block for block in cell if block.tag != qn("w:tcPr")]
            for cell in row.findall(qn("w:tc"))
        ]
        if cell_blocks and all([b.tag for b in blocks] == [qn("w:p")] for blocks in cell_blocks):
            self.append_line("\t".join(self.read_paragraph(blocks[0]) for blocks in cell_blocks))
        else:
            self.read_blocks(row)

    def read_paragraph(self, paragraph: BaseOxmlElement) -> str:
        label = self.numberer.build_next_label(paragraph)
        text = self.read_text(paragraph)
        return f"{label} {text}" if label else text

    def read_text(self, element: BaseOxmlElement) -> str:
        if element.tag == qn("w:t"):
            return element.text or ""
        if element.tag in PROBLEM_BY_TAG:
            self.line_problem_codes.add(PROBLEM_BY_TAG[element.tag])
            return ""
        if element.tag in SKIPPED_TAGS:
            return ""
        text = TEXT_BY_TAG.get(element.tag) or "".join(map(self.read_text, element))
        alignment = get_value(element, "w:rPr", "w:vertAlign") if element.tag == qn("w:r") else None
        if alignment == "superscript" and text.strip():
            return format_superscript(text)
        if alignment == "subscript" and text.strip():
            return format_subscript(text)
        return text

    def append_line(self, text: str) -> None:
        self.line_number += 1
        self.lines += [SourceLine(self.line_number, part) for part in text.split("\n")]
        line = SourceLine(self.line_number, text)
        self.problems += [build_problem(code, line) for code in sorted(self.line_problem_codes)]
        self.line_problem_codes.clear()


def read_document(content: bytes) -> tuple[list[SourceLine], list[QuestionImportProblem]]:
    """Return the lines, and a problem for each line that had a picture or an equation."""
    members = ZipFile(BytesIO(content)).infolist()
    xml_bytes = sum(member.file_size for member in members if member.filename.endswith(".xml"))
    if xml_bytes > MAX_DOCUMENT_XML_BYTES:
        raise build_file_too_large_error(MAX_DOCUMENT_XML_BYTES)
    with refuse_damaged_file():
        document = Document(BytesIO(content))
        relationship_types = {relation.reltype for relation in document.part.rels.values()}
        has_lists = RELATIONSHIP_TYPE.NUMBERING in relationship_types
        numbering = document.part.numbering_part.element if has_lists else None
        reader = DocumentReader(ListNumberer(numbering, document.styles.element))
        reader.read_blocks(document.element)
    return reader.lines, reader.problems
