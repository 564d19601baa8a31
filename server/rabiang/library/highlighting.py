"""Finds, in text as it was typed, the matches of a query that was compared in folded form."""

import re

from rabiang.library.schemas import HighlightedPart

CONTEXT_BEFORE_LENGTH = 24
EXCERPT_LENGTH = 130
THAI_ZERO = ord("๐")

QUERY_UNIT = re.compile(r"[่-๋]?ำ|.")
# Marks that are drawn on the preceding letter. A span boundary before one would detach it.
ATTACHED_MARKS = "[ัำ-ฺ็-๎]"
ATTACHED_MARK = re.compile(ATTACHED_MARKS)


def build_unit_pattern(unit: str) -> str:
    """Match each spelling that `fold_for_search` maps to `unit`."""
    if unit.endswith("ำ"):
        tone = unit[:-1]
        return f"(?:{unit}|\u0e33{tone}|\u0e4d{tone}\u0e32|{tone}\u0e4d\u0e32)"
    if unit in "0123456789":
        return f"[{unit}{chr(THAI_ZERO + int(unit))}]"
    return {" ": r"\s+", "แ": "(?:แ|เเ)"}.get(unit) or re.escape(unit)


def build_match_pattern(folded_query: str) -> re.Pattern[str]:
    units = map(build_unit_pattern, QUERY_UNIT.findall(folded_query))
    return re.compile("\u200b?".join(units) + f"{ATTACHED_MARKS}*", re.IGNORECASE)


def find_cluster_start(text: str, index: int) -> int:
    while index > 0 and ATTACHED_MARK.match(text, index):
        index -= 1
    return index


def highlight_matches(text: str, pattern: re.Pattern[str] | None) -> list[HighlightedPart]:
    parts = []
    offset = 0
    for match in pattern.finditer(text) if pattern else []:
        start = max(find_cluster_start(text, match.start()), offset)
        parts.append(HighlightedPart(text=text[offset:start], is_match=False))
        parts.append(HighlightedPart(text=text[start : match.end()], is_match=True))
        offset = match.end()
    parts.append(HighlightedPart(text=text[offset:], is_match=False))
    return [part for part in parts if part.text]


def build_excerpt(text: str, pattern: re.Pattern[str] | None) -> list[HighlightedPart]:
    """Return the text around the first match."""
    match = pattern.search(text) if pattern else None
    if match is None:
        return []
    start = find_cluster_start(text, max(match.start() - CONTEXT_BEFORE_LENGTH, 0))
    end = find_cluster_start(text, max(start + EXCERPT_LENGTH, match.end()))
    excerpt = " ".join(text[start:end].split())
    prefix, suffix = "…" if start > 0 else "", "…" if end < len(text) else ""
    return highlight_matches(prefix + excerpt + suffix, pattern)
