"""Turns typed text into rich text source that displays it as typed."""

import re

from rabiang.rich_text.markup import MARKDOWN, escape_markdown

# Longer text is escaped without a trial parse, whose time is not linear in every input.
MAX_TRIAL_PARSE_LENGTH = 1_000
# A formula has no space inside its dollars and no digit outside them, unlike `$5 and $6`.
INTENDED_MARKUP = re.compile(
    r"((?<![\d\\$])(?:\$\$[^$\nก-๙]{1,1000}\$\$|\$(?!\s)[^$\nก-๙]{1,1000}(?<!\s)\$)(?![\d$])"
    r"|(?<![\dA-Za-z*])\*\*[^\W_](?:[^*\n$]{0,200}[^\s*$])?\*\*(?![\dA-Za-z*]))"
)
# Moodle and word processors write formulas as \( … \).
LATEX_PARENTHESES = re.compile(r"\\\(\s?((?:(?!\\[()])[^$\n]){1,1000}?)\s?\\\)")
SPACE_RUN = re.compile(r"[ \t]{2,}|\t")
# Control characters, the byte order mark, and zero-width and direction marks.
INVISIBLE_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\ufeff\u200b\u200e\u200f\u2060]")


def clean_text(text: str) -> str:
    """Remove what copying from a PDF or web page adds, and compose SARA AM."""
    return INVISIBLE_CHARACTER.sub("", text).replace("\u00a0", " ").replace("\u0e4d\u0e32", "ำ")


def is_displayed_as_typed(text: str) -> bool:
    if len(text) > MAX_TRIAL_PARSE_LENGTH:
        return False
    tokens = MARKDOWN.parse(text)
    if [token.type for token in tokens] != ["paragraph_open", "inline", "paragraph_close"]:
        return False
    children = tokens[1].children or []
    return text == "".join("\n" if c.type == "softbreak" else c.content for c in children)


def convert_to_source_text(text: str) -> str:
    """Keep `$…$` formulas and `**bold**`, and escape anything else that would be read as markup."""
    # Rich text has no tab stops, so an em space keeps the columns of a poem or table apart.
    lines = [SPACE_RUN.sub(format_gap, line.strip()) for line in text.strip().split("\n")]
    text = LATEX_PARENTHESES.sub(r"$\1$", "\n".join(lines))
    parts = INTENDED_MARKUP.split(text)
    escaped = "".join(part if i % 2 else escape_markdown(part) for i, part in enumerate(parts))
    return text if escaped == text or is_displayed_as_typed(text) else escaped


def format_gap(match: re.Match[str]) -> str:
    return "\u2003" if "\t" in match[0] else " "
