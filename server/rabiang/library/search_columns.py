"""The columns that a document is searched by."""

import re
from typing import Any

from rabiang.core.text import fold_for_search

# pg_trgm can use its index only for a query with three letters in a row.
TRIGRAM = re.compile(r"[^\W_]{3}")


def list_bigrams(text: str) -> list[str]:
    """Return the distinct pairs of adjacent characters. One character gives itself."""
    return sorted({text[index : index + 2] for index in range(max(len(text) - 1, 1))})


def build_search_columns(title: str, plain_text: str) -> dict[str, Any]:
    search_title, search_body = fold_for_search(title), fold_for_search(plain_text)
    searched_text = f"{search_title} {search_body}"
    return {
        "plain_text": plain_text,
        "search_title": search_title,
        "search_body": search_body,
        "search_grams": sorted({*searched_text, *list_bigrams(searched_text)}),
    }
