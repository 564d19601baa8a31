"""Parsed rich text. Blocks never nest, so the generated client needs no recursive schema."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.schemas import ApiModel

MAX_MARKDOWN_LENGTH = 50_000

MarkdownText = Annotated[str, StringConstraints(max_length=MAX_MARKDOWN_LENGTH)]


class RichTextMark(StrEnum):
    BOLD = "bold"
    ITALIC = "italic"
    STRIKETHROUGH = "strikethrough"
    CODE = "code"
    INVALID_FORMULA = "invalidFormula"


class RichTextFormula(ApiModel):
    """Sizes are in em. `depth` is the part of `height` below the baseline."""

    svg: str = Field(description="Drawn in currentColor")
    width: float
    height: float
    depth: float


class RichTextSpan(ApiModel):
    text: str = Field(description="For a formula, its LaTeX source")
    marks: list[RichTextMark] = []
    href: str | None = None
    formula: RichTextFormula | None = None


class RichTextParagraphStyle(StrEnum):
    BODY = "body"
    HEADING = "heading"
    SUBHEADING = "subheading"
    QUOTE = "quote"
    CODE = "code"


class RichTextParagraph(ApiModel):
    type: Literal["paragraph"] = "paragraph"
    style: RichTextParagraphStyle = RichTextParagraphStyle.BODY
    spans: list[RichTextSpan]
    indent: int = Field(default=0, description="The number of enclosing lists")
    marker: str | None = Field(default=None, description="The bullet or number of a list item")


class RichTextDisplayFormula(ApiModel):
    type: Literal["formula"] = "formula"
    latex: str
    formula: RichTextFormula


class RichTextImage(ApiModel):
    type: Literal["image"] = "image"
    file_id: UUID
    alt: str
    width: int
    height: int
    url: str = Field(default="", description="Signed for the caller. Not stored")


class RichTextTable(ApiModel):
    type: Literal["table"] = "table"
    rows: list[list[list[RichTextSpan]]] = Field(description="The first row is the header")


class RichTextDivider(ApiModel):
    type: Literal["divider"] = "divider"


RichTextBlock = (
    RichTextParagraph | RichTextDisplayFormula | RichTextImage | RichTextTable | RichTextDivider
)


class RichText(ApiModel):
    blocks: list[RichTextBlock]


class RichTextProblemKind(StrEnum):
    INVALID_FORMULA = "invalidFormula"
    UNSUPPORTED_FORMULA_CHARACTER = "unsupportedFormulaCharacter"
    FORMULA_LIMIT = "formulaLimit"
    UNAVAILABLE_IMAGE = "unavailableImage"
    IMAGE_IN_TABLE = "imageInTable"


class RichTextProblem(ApiModel):
    kind: RichTextProblemKind
    line: int = Field(description="One-based")
    source: str


class RichTextPreviewRequest(ApiModel):
    markdown: MarkdownText
    image_urls: list[Annotated[str, StringConstraints(max_length=300)]] = Field(
        default=[],
        max_length=200,
        description="Signed URLs that grant the caller the images that someone else uploaded",
    )


class RichTextPreview(ApiModel):
    content: RichText
    problems: list[RichTextProblem]
