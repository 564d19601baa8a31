from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.rich_text.markup import escape_markdown
from rabiang.rich_text.parser import parse_markdown
from rabiang.rich_text.schemas import RichText

MARKUP_ALPHABET = "ab กา12.)#>-+*_$`~|[]()!<&;:\\{}^=\n"


def parse_first_block(markdown):
    return parse_markdown(markdown).blocks[0]


def test_heading_becomes_a_styled_paragraph():
    assert parse_first_block("## ทฤษฎีบท").style == "heading"


def test_bold_applies_inside_unspaced_thai_text():
    spans = parse_first_block("ด้าน**ตรงข้าม**มุมฉาก").spans

    assert [(span.text, span.marks) for span in spans] == [
        ("ด้าน", []),
        ("ตรงข้าม", ["bold"]),
        ("มุมฉาก", []),
    ]


def test_nested_list_is_flattened_with_indents_and_markers():
    blocks = parse_markdown("3. a\n   - b\n4. c").blocks

    assert [(block.indent, block.marker) for block in blocks] == [(1, "3."), (2, "•"), (1, "4.")]


def test_table_keeps_its_rows_and_cells():
    table = parse_first_block("| a | b |\n|---|---|\n| 3 | $x$ |")

    assert [[cell[0].text for cell in row] for row in table.rows] == [["a", "b"], ["3", "x"]]


@pytest.mark.parametrize(
    "text",
    ["<script>alert(1)</script>", "<b>x</b> &amp; y", "[a](javascript:alert(1))", "$5 and $6"],
)
def test_html_and_prices_stay_text(text):
    parsed = parse_markdown(text)

    assert (parsed.plain_text, parsed.problems) == (text, [])


@pytest.mark.parametrize(
    "latex",
    [
        r"\frac{a}{b}",
        r"a < b \le c",
        r"\sqrt[3]{x^2}",
        r"90^\circ",
        r"50\%",
        r"\{1, 2\}",
        r"\begin{pmatrix}1 & 2\\3 & 4\end{pmatrix}",
        r"\mathrm{H_2O} \to \sin\theta",
    ],
)
def test_inline_formula_is_drawn_in_the_text_colour(latex):
    formula = parse_first_block(f"${latex}$").spans[0].formula

    assert "currentColor" in formula.svg
    assert "black" not in formula.svg


def test_display_formula_splits_its_paragraph():
    blocks = parse_markdown("before\n$$x^2$$\nafter").blocks

    assert [block.type for block in blocks] == ["paragraph", "formula", "paragraph"]


@pytest.mark.parametrize("latex", [r"\frac{a}{", r"\frac{a}", "x^", r"\unknown x", "{a", "a}"])
def test_broken_formula_is_reported_with_its_line(latex):
    problems = parse_markdown(f"one\n\nthree\nfour ${latex}$").problems

    assert [(problem.kind, problem.line) for problem in problems] == [("invalidFormula", 4)]


def test_image_takes_its_size_from_the_file():
    file_id = uuid4()

    parsed = parse_markdown(f"![รูป](image:{file_id})", {file_id: (40, 30)})

    assert (parsed.blocks[0].width, parsed.blocks[0].alt, parsed.image_ids) == (40, "รูป", [file_id])


def test_external_image_is_reported():
    problems = parse_markdown("![x](https://example.com/x.png)").problems

    assert [problem.kind for problem in problems] == ["unavailableImage"]


@given(st.text(MARKUP_ALPHABET, max_size=40))
def test_escaped_text_is_displayed_as_typed(text):
    parsed = parse_markdown(escape_markdown(text))

    assert parsed.plain_text.split() == text.split()


@given(st.text(MARKUP_ALPHABET, max_size=60))
def test_stored_blocks_of_any_input_load_unchanged(text):
    parsed = parse_markdown(text)

    assert RichText.model_validate(parsed.stored).blocks == parsed.blocks
