"""The Markdown dialect: CommonMark with tables and formulas, and without HTML."""

import re
from uuid import UUID

from markdown_it import MarkdownIt
from mdit_py_plugins.dollarmath import dollarmath_plugin

IMAGE_SOURCE = re.compile(r"image:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
INLINE_SYNTAX = re.compile(r"([\\`*_$\[\]|~<])")
LINE_START_SYNTAX = re.compile(r"^(\s*)([#>+-])", re.MULTILINE)
LIST_NUMBER = re.compile(r"^(\s*\d+)([.)])(?=\s|$)", re.MULTILINE)

# The disabled rules hide or restyle text that people type with no markup in mind.
MARKDOWN = (
    MarkdownIt("commonmark", {"html": False})
    .enable(["table", "strikethrough"])
    .disable(["code", "lheading", "reference", "entity"])
    .use(
        dollarmath_plugin,
        allow_labels=False,
        allow_space=False,
        allow_digits=False,
        allow_blank_lines=False,
        double_inline=True,
    )
)


def escape_markdown(text: str) -> str:
    """Return Markdown that displays `text` exactly as typed."""
    escaped = INLINE_SYNTAX.sub(r"\\\1", text)
    return LIST_NUMBER.sub(r"\1\\\2", LINE_START_SYNTAX.sub(r"\1\\\2", escaped))


def find_image_ids(markdown: str) -> set[UUID]:
    return {UUID(file_id) for file_id in IMAGE_SOURCE.findall(markdown)}
