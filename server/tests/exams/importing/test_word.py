from io import BytesIO

import pytest
from docx import Document
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from PIL import Image

from rabiang.core.errors import InvalidInputError

LIST_ID = 90
ABSTRACT_LIST = f"""
<w:abstractNum {nsdecls("w")} w:abstractNumId="{LIST_ID}">
  <w:lvl w:ilvl="0">
    <w:start w:val="1"/><w:numFmt w:val="thaiNumbers"/><w:lvlText w:val="%1."/>
  </w:lvl>
  <w:lvl w:ilvl="1">
    <w:start w:val="1"/><w:numFmt w:val="thaiLetters"/><w:lvlText w:val="%2."/>
  </w:lvl>
</w:abstractNum>"""


def save_document(document):
    content = BytesIO()
    document.save(content)
    return content.getvalue()


def create_document(*texts):
    document = Document()
    for text in texts:
        document.add_paragraph(text)
    return document


def test_automatic_numbering(read_questions):
    document = Document()
    numbering = document.part.numbering_part.element
    numbering.insert(0, parse_xml(ABSTRACT_LIST))
    list_id = numbering.add_num(LIST_ID).numId
    for level, text in [(0, "บิน"), (1, "แมว"), (1, "นก"), (0, "ว่าย"), (1, "ปลา"), (1, "ไก่")]:
        properties = document.add_paragraph(text)._p.get_or_add_pPr().get_or_add_numPr()
        properties.get_or_add_ilvl().val = level
        properties.get_or_add_numId().val = list_id
    document.add_paragraph("เฉลย 1. ข 2. ก")

    assert read_questions(save_document(document)) == [
        ("บิน", ["แมว", "นก"], 1),
        ("ว่าย", ["ปลา", "ไก่"], 0),
    ]


def test_choices_in_a_two_column_table(read_questions):
    document = create_document("1. สัตว์ใดบินได้")
    table = document.add_table(rows=2, cols=2)
    for cell, text in zip(table._cells, ["ก. แมว", "ค. ปลา", "ข. นก*", "ง. กบ"], strict=True):
        cell.text = text

    assert read_questions(save_document(document)) == [("สัตว์ใดบินได้", ["แมว", "นก", "ปลา", "กบ"], 1)]


def test_superscript_is_kept(read_questions):
    document = create_document("1. 10", "ก. 100", "ข. 102")
    document.paragraphs[0].add_run("2").font.superscript = True

    assert read_questions(save_document(document))[0][0] == "10²"


def test_picture_and_equation_are_reported(read_problems):
    picture = BytesIO()
    Image.new("RGB", (4, 4)).save(picture, "PNG")
    document = create_document("1. จากภาพ", "ก. ค่า", "ข. ไม่มี", "ตอบ ข")
    document.paragraphs[0].add_run().add_picture(picture)
    document.paragraphs[1]._p.append(parse_xml(f"<m:oMath {nsdecls('m')}/>"))

    assert read_problems(save_document(document)) == [
        (1, "image_not_imported"),
        (2, "equation_not_imported"),
    ]


def test_truncated_document_is_refused(preview):
    with pytest.raises(InvalidInputError):
        preview(save_document(create_document("1. ข้อใด"))[:2_000])
