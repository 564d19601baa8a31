import re
import threading
from functools import lru_cache
from xml.etree import ElementTree

from ziamath.config import config
from ziamath.zmath import Latex

from rabiang.rich_text.schemas import RichTextFormula, RichTextProblemKind

MAX_FORMULA_LENGTH = 1_000
MAX_FORMULA_SIZE_EM = 200
UNITS_PER_EM = 100
MARGIN_UNITS = 4
ESCAPED_CHARACTER = re.compile(r"\\.")
UNKNOWN_COMMAND = re.compile(r"\\[A-Za-z]")

# react-native-svg draws plain paths on every platform, and SVG 2 <symbol> references on none.
config.svg2 = False
config.precision = 1
# ziamath reads glyphs through one shared file position.
font_lock = threading.Lock()


class FormulaError(ValueError):
    def __init__(self, kind: RichTextProblemKind, detail: str) -> None:
        super().__init__(detail)
        self.kind = kind


def has_balanced_braces(latex: str) -> bool:
    depth = 0
    for character in ESCAPED_CHARACTER.sub("", latex):
        depth += (character == "{") - (character == "}")
        if depth < 0:
            return False
    return depth == 0


def require_drawable_text(math: Latex) -> None:
    """ziamath draws an unknown command as its name, and a missing glyph as a box."""
    text = "".join(math.mathml.itertext())
    if UNKNOWN_COMMAND.search(text):
        raise FormulaError(RichTextProblemKind.INVALID_FORMULA, f"unknown command in {text!r}")
    for character in text:
        if character.isalpha() and math.font.glyphindex(character) == 0:
            raise FormulaError(
                RichTextProblemKind.UNSUPPORTED_FORMULA_CHARACTER, f"no glyph for {character!r}"
            )


def typeset_svg(latex: str, is_inline: bool) -> ElementTree.Element:
    with font_lock:
        try:
            math = Latex(latex, size=UNITS_PER_EM, inline=is_inline, margin=MARGIN_UNITS)
            svg: ElementTree.Element = math.svgxml()
        # latex2mathml and ziamath report bad input with many unrelated exception types.
        except Exception as error:
            raise FormulaError(RichTextProblemKind.INVALID_FORMULA, repr(error)) from error
        require_drawable_text(math)
    return svg


@lru_cache(maxsize=2_000)
def render_formula(latex: str, *, is_inline: bool) -> RichTextFormula:
    """Raise `FormulaError` when `latex` cannot be drawn as written."""
    if len(latex) > MAX_FORMULA_LENGTH:
        raise FormulaError(
            RichTextProblemKind.FORMULA_LIMIT, f"length={len(latex)} exceeds {MAX_FORMULA_LENGTH}"
        )
    if not has_balanced_braces(latex):
        raise FormulaError(RichTextProblemKind.INVALID_FORMULA, "unbalanced braces")
    svg = typeset_svg(latex, is_inline)
    view_box = svg.attrib["viewBox"]
    _, top, width, height = (float(value) / UNITS_PER_EM for value in view_box.split())
    if not (0 < width <= MAX_FORMULA_SIZE_EM and 0 < height <= MAX_FORMULA_SIZE_EM):
        raise FormulaError(RichTextProblemKind.FORMULA_LIMIT, f"view_box={view_box}")
    svg.attrib = {"viewBox": view_box}
    for element in svg.iter():
        for attribute in ("fill", "stroke"):
            if element.get(attribute, "none") != "none":
                element.set(attribute, "currentColor")
    return RichTextFormula(
        svg=ElementTree.tostring(svg, encoding="unicode"),
        width=round(width, 3),
        height=round(height, 3),
        depth=round(top + height, 3),
    )
