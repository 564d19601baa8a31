"""The columns that a document is searched by."""

import re
from typing import Any

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.orm import Mapped

from rabiang.core.text import build_search_filter, fold_for_search

# pg_trgm indexes only letters and digits in a row. A Thai tone mark or a space ends the run.
TRIGRAM = re.compile(r"[^\W_]{3}")
MAX_GRAM_LENGTH = 3


def list_substrings(text: str, length: int) -> set[str]:
    return {text[index : index + length] for index in range(len(text) - length + 1)}


def list_indexed_grams(folded_text: str) -> list[str]:
    """Return the substrings of up to `MAX_GRAM_LENGTH` characters that pg_trgm does not index."""
    return sorted(
        gram
        for length in range(1, MAX_GRAM_LENGTH + 1)
        for gram in list_substrings(folded_text, length)
        if not TRIGRAM.fullmatch(gram)
    )


def build_match_filter(
    folded_column: Mapped[str], grams_column: Mapped[list[str]], query: str
) -> ColumnElement[bool]:
    """Match `query` as a substring, through the trigram index if it has a trigram."""
    folded_query = fold_for_search(query)
    if TRIGRAM.search(folded_query):
        return build_search_filter(folded_column, query)
    grams = list_substrings(folded_query, min(len(folded_query), MAX_GRAM_LENGTH))
    # Unlike LIKE, strpos keeps the planner from choosing the trigram index.
    return and_(grams_column.contains(sorted(grams)), func.strpos(folded_column, folded_query) > 0)


def build_search_columns(title: str, plain_text: str) -> dict[str, Any]:
    search_title, search_body = fold_for_search(title), fold_for_search(plain_text)
    return {
        "plain_text": plain_text,
        "search_title": search_title,
        "search_body": search_body,
        "title_grams": list_indexed_grams(search_title),
        "body_grams": list_indexed_grams(search_body),
    }
