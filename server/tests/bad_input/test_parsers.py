"""A parser returns a result or raises `ApiError`, whatever it is given."""

import os
from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from docx import Document
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from openpyxl import Workbook
from PIL import Image

from rabiang.core.errors import ApiError
from rabiang.exams.importing.service import build_import_preview
from rabiang.files.images import IMAGE_FORMATS, process_image
from rabiang.rich_text.parser import parse_markdown
from rabiang.schools.roster_cells import RoomLabel
from rabiang.schools.roster_parser import parse_roster

fuzz_settings = settings(
    max_examples=50 * int(os.environ.get("FUZZ_DEPTH", "1")),
    suppress_health_check=list(HealthCheck),
)

ROSTER_ROWS = [
    ["เลขประจำตัว", "คำนำหน้า", "ชื่อ", "นามสกุล", "ชั้น", "ห้อง", "เลขที่"],
    ["04201", "เด็กชาย", "ธนกร", "ใจดี", "ม.2", 1, 1],
    ["04202", "เด็กหญิง", "ณิชา", "แสงทอง", "ม.2/2", 2, 1],
]
QUESTION_ROWS = [["คำถาม", "ก", "ข", "ค", "ง", "เฉลย"], ["1 + 1 = ?", 1, 2, 3, 4, "ข"]]
QUESTION_TEXTS = [
    "อ่านข้อ 1-2\nนกบิน\n1. นกทำอะไร\nก. บิน\nข. เดิน\n2. $x^2$\nก. 1 ข. 2\nเฉลย\n1. ก 2. ข",
    "What is 1 + 1?\nA. 1\nB. 2\nANSWER: B",
    "::Sum:: 1 + 1 = {=2 #Right ~%50%1 ~3 ####Count}\n\nBirds fly. {T}",
]
MARKDOWN = (
    "# หัวข้อ\n\n**a** [b](https://example.com) ![c](file:1) $\\frac{1}{2}$\n\n"
    "> 1. d\n>    - e\n\n| f | g |\n|---|---|\n| $x^2$ | h |\n\n$$\\sqrt{x}$$\n\n```\ni\n```"
)
FRAGMENTS = [*"\0\n\t\r,;\"'{}[]()$\\*_|#~=²๑①-./<&", "9" * 5_000, "1e999", "-1", "ก" * 300]
FRAGMENTS += ["> " * 200, "[" * 500, "{" * 200, "*a " * 300, "\\frac" * 50, "](http://[)"]
insertions = st.sampled_from(FRAGMENTS) | st.text(max_size=5)


@st.composite
def mutate_content(draw, content, replacements):
    """Replace up to four short slices of `content`."""
    random = draw(st.randoms(use_true_random=True))
    for replacement in draw(st.lists(replacements, min_size=1, max_size=4)):
        start = random.randrange(len(content) + 1)
        end = start + random.choice([0, 1, 3, min(len(replacement), 8)])
        content = content[:start] + replacement + content[end:]
    return content


@st.composite
def mutate_archive(draw, content, member_names):
    """Change one XML member of an .xlsx or .docx, and keep the archive valid."""
    changed_name = draw(st.sampled_from(member_names))
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            member = source.read(name)
            if name == changed_name:
                member = draw(mutate_content(member, insertions.map(str.encode)))
            archive.writestr(name, member)
    return output.getvalue()


def mutate_bytes(content):
    return mutate_content(content, st.binary(min_size=1, max_size=4))


def mutate_text(text):
    return mutate_content(text, insertions).map(str.encode)


def save_to_bytes(document, *arguments):
    output = BytesIO()
    document.save(output, *arguments)
    return output.getvalue()


def mutate_table(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    content = save_to_bytes(workbook)
    return (
        mutate_text("\n".join(",".join(map(str, row)) for row in rows))
        | mutate_bytes(content)
        | mutate_archive(content, ZipFile(BytesIO(content)).namelist())
    )


def mutate_document():
    document = Document()
    for line in QUESTION_TEXTS[0].splitlines():
        document.add_paragraph(line, style="List Number" if line.startswith("ก") else None)
    document.add_table(2, 2).cell(0, 0).text = "1. ก"
    content = save_to_bytes(document)
    member_names = ["word/document.xml", "word/numbering.xml", "[Content_Types].xml", "_rels/.rels"]
    return mutate_bytes(content) | mutate_archive(content, member_names)


@fuzz_settings
@given(mutate_table(ROSTER_ROWS))
def test_damaged_roster_is_parsed_or_refused(content):
    with suppress(ApiError):
        assert parse_roster(content, RoomLabel()).students is not None


@pytest.mark.parametrize(
    "contents",
    [*map(mutate_text, QUESTION_TEXTS), mutate_table(QUESTION_ROWS), mutate_document()],
    ids=["paper", "aiken", "gift", "table", "word"],
)
@fuzz_settings
@given(data=st.data())
def test_damaged_question_file_is_parsed_or_refused(contents, data):
    with suppress(ApiError):
        assert build_import_preview(data.draw(contents), "questions").model_dump_json()


@fuzz_settings
@given(mutate_content(MARKDOWN, insertions))
def test_damaged_markdown_is_parsed(markdown):
    assert "blocks" in parse_markdown(markdown).stored


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
@fuzz_settings
@given(data=st.data())
def test_damaged_image_is_processed_or_refused(image_format, data):
    content = save_to_bytes(Image.linear_gradient("L").resize((16, 16)), image_format)

    with suppress(ApiError):
        image = process_image(BytesIO(data.draw(mutate_bytes(content))))
        assert image is None or image.thumbnail.read()
