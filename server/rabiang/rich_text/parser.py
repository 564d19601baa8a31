from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from markdown_it.tree import SyntaxTreeNode

from rabiang.core.errors import InvalidInputError
from rabiang.core.links import normalise_web_link
from rabiang.rich_text.errors import RichTextErrorCode
from rabiang.rich_text.formulas import FormulaError, render_formula
from rabiang.rich_text.markup import IMAGE_SOURCE, MARKDOWN
from rabiang.rich_text.schemas import (
    RichText,
    RichTextBlock,
    RichTextDisplayFormula,
    RichTextDivider,
    RichTextImage,
    RichTextMark,
    RichTextParagraph,
    RichTextParagraphStyle,
    RichTextProblem,
    RichTextProblemKind,
    RichTextSpan,
    RichTextTable,
)

MAX_FORMULA_COUNT = 400
MAX_PROBLEM_SOURCE_LENGTH = 80
MARKS_BY_NODE_TYPE = {
    "strong": RichTextMark.BOLD,
    "em": RichTextMark.ITALIC,
    "s": RichTextMark.STRIKETHROUGH,
}

StoredRichText = dict[str, Any]
ImageSizes = Mapping[UUID, tuple[int, int]]


def join_span_text(spans: Sequence[RichTextSpan]) -> str:
    return "".join(span.text for span in spans)


def extract_block_text(block: RichTextBlock) -> str:
    match block:
        case RichTextParagraph():
            return join_span_text(block.spans)
        case RichTextDisplayFormula():
            return block.latex
        case RichTextImage():
            return block.alt
        case RichTextTable():
            return "\n".join(" ".join(map(join_span_text, row)) for row in block.rows)
        case RichTextDivider():
            return ""


@dataclass(frozen=True)
class ParsedRichText:
    blocks: list[RichTextBlock]
    problems: list[RichTextProblem]

    @property
    def stored(self) -> StoredRichText:
        """The value for a JSONB column. `build_rich_text` turns it into a response."""
        return RichText(blocks=self.blocks).model_dump(mode="json")

    @property
    def plain_text(self) -> str:
        return "\n".join(filter(None, map(extract_block_text, self.blocks)))

    @property
    def image_ids(self) -> list[UUID]:
        images = [block for block in self.blocks if isinstance(block, RichTextImage)]
        return list(dict.fromkeys(image.file_id for image in images))

    def require_no_problems(self, field: str) -> None:
        if self.problems:
            problem = self.problems[0]
            raise InvalidInputError(
                RichTextErrorCode.RICH_TEXT_INVALID,
                f"{field} has problem kind={problem.kind} at line={problem.line}",
                field=field,
                params={"line": str(problem.line)},
            )


@dataclass(frozen=True)
class BlockContext:
    style: RichTextParagraphStyle = RichTextParagraphStyle.BODY
    indent: int = 0


def find_web_link(node: SyntaxTreeNode) -> str | None:
    try:
        return normalise_web_link(str(node.attrs["href"]))
    except ValueError:
        return None


class BlockBuilder:
    """Flattens one syntax tree into blocks, and collects the problems that it meets."""

    def __init__(self, image_sizes: ImageSizes) -> None:
        self.image_sizes = image_sizes
        self.problems: list[RichTextProblem] = []
        self.line = 1
        self.formula_count = 0

    def report_problem(self, kind: RichTextProblemKind, source: str) -> None:
        excerpt = source[:MAX_PROBLEM_SOURCE_LENGTH]
        self.problems.append(RichTextProblem(kind=kind, line=self.line, source=excerpt))

    def build_formula(self, source: str, is_inline: bool) -> RichTextSpan | RichTextDisplayFormula:
        latex = source.strip()
        self.formula_count += 1
        try:
            if self.formula_count > MAX_FORMULA_COUNT:
                raise FormulaError(RichTextProblemKind.FORMULA_LIMIT, "too many formulas")
            formula = render_formula(latex, is_inline=is_inline)
        except FormulaError as error:
            self.report_problem(error.kind, latex)
            return RichTextSpan(text=f"${latex}$", marks=[RichTextMark.INVALID_FORMULA])
        if is_inline:
            return RichTextSpan(text=latex, formula=formula)
        return RichTextDisplayFormula(latex=latex, formula=formula)

    def build_image(self, node: SyntaxTreeNode, is_in_table: bool) -> RichTextSpan | RichTextImage:
        alt = "".join(child.content for child in node.children if child.token)
        match = IMAGE_SOURCE.fullmatch(str(node.attrs["src"]))
        if is_in_table:
            self.report_problem(RichTextProblemKind.IMAGE_IN_TABLE, alt)
        elif match and (file_id := UUID(match[1])) in self.image_sizes:
            width, height = self.image_sizes[file_id]
            return RichTextImage(file_id=file_id, alt=alt, width=width, height=height)
        else:
            self.report_problem(RichTextProblemKind.UNAVAILABLE_IMAGE, alt)
        return RichTextSpan(text=alt)

    def walk_inline(
        self, parent: SyntaxTreeNode, marks: list[RichTextMark], href: str | None, is_in_table: bool
    ) -> Iterator[RichTextSpan | RichTextImage | RichTextDisplayFormula]:
        for node in parent.children:
            match node.type:
                case "strong" | "em" | "s":
                    inner_marks = [*marks, MARKS_BY_NODE_TYPE[node.type]]
                    yield from self.walk_inline(node, inner_marks, href, is_in_table)
                case "link":
                    yield from self.walk_inline(node, marks, find_web_link(node), is_in_table)
                case "softbreak" | "hardbreak":
                    self.line += 1
                    yield RichTextSpan(text="\n")
                case "code_inline":
                    yield RichTextSpan(text=node.content, marks=[*marks, RichTextMark.CODE])
                case "math_inline" | "math_inline_double":
                    is_inline = is_in_table or node.type == "math_inline"
                    yield self.build_formula(node.content, is_inline)
                case "image":
                    yield self.build_image(node, is_in_table)
                case _ if node.content:
                    yield RichTextSpan(text=node.content, marks=marks, href=href)

    def build_paragraphs(
        self, inline: SyntaxTreeNode, context: BlockContext
    ) -> list[RichTextBlock]:
        """An image or a display formula ends the paragraph that holds it."""
        blocks: list[RichTextBlock] = []
        paragraph: RichTextParagraph | None = None
        for part in self.walk_inline(inline, [], None, is_in_table=False):
            if not isinstance(part, RichTextSpan):
                if paragraph and paragraph.spans[-1].text == "\n":
                    paragraph.spans.pop()
                blocks.append(part)
                paragraph = None
            elif paragraph:
                paragraph.spans.append(part)
            elif part.text.strip():
                paragraph = RichTextParagraph(
                    spans=[part], style=context.style, indent=context.indent
                )
                blocks.append(paragraph)
        return blocks

    def build_list(self, node: SyntaxTreeNode, context: BlockContext) -> Iterator[RichTextBlock]:
        item_context = replace(context, indent=context.indent + 1)
        for index, item in enumerate(node.children, start=int(node.attrs.get("start", 1))):
            marker = f"{index}{item.markup}" if node.type == "ordered_list" else "•"
            blocks = list(self.walk_blocks(item, item_context))
            if blocks and isinstance(blocks[0], RichTextParagraph) and not blocks[0].marker:
                blocks[0].marker = marker
            else:
                yield RichTextParagraph(spans=[], indent=item_context.indent, marker=marker)
            yield from blocks

    def build_table_row(self, row: SyntaxTreeNode) -> list[list[RichTextSpan]]:
        self.line = row.map[0] + 1 if row.map else self.line
        cells = [self.walk_inline(cell[0], [], None, is_in_table=True) for cell in row.children]
        return [[part for part in cell if isinstance(part, RichTextSpan)] for cell in cells]

    def walk_blocks(self, parent: SyntaxTreeNode, context: BlockContext) -> Iterator[RichTextBlock]:
        styles = RichTextParagraphStyle
        for node in parent.children:
            self.line = node.map[0] + 1 if node.map else self.line
            match node.type:
                case "paragraph":
                    yield from self.build_paragraphs(node[0], context)
                case "heading":
                    style = styles.HEADING if node.tag in ("h1", "h2") else styles.SUBHEADING
                    yield from self.build_paragraphs(node[0], replace(context, style=style))
                case "blockquote":
                    yield from self.walk_blocks(node, replace(context, style=styles.QUOTE))
                case "bullet_list" | "ordered_list":
                    yield from self.build_list(node, context)
                case "fence":
                    spans = [RichTextSpan(text=node.content.rstrip("\n"))]
                    yield RichTextParagraph(spans=spans, style=styles.CODE, indent=context.indent)
                case "math_block":
                    part = self.build_formula(node.content, is_inline=False)
                    yield (
                        RichTextParagraph(spans=[part]) if isinstance(part, RichTextSpan) else part
                    )
                case "table":
                    rows = [row for section in node.children for row in section.children]
                    yield RichTextTable(rows=[self.build_table_row(row) for row in rows])
                case "hr":
                    yield RichTextDivider()


def parse_markdown(markdown: str, image_sizes: ImageSizes | None = None) -> ParsedRichText:
    """Never raises on bad input. An image that is not in `image_sizes` is a problem."""
    builder = BlockBuilder(image_sizes or {})
    blocks = list(builder.walk_blocks(SyntaxTreeNode(MARKDOWN.parse(markdown)), BlockContext()))
    return ParsedRichText(blocks, builder.problems)
