from rabiang.core.text import fold_for_search

# pg_trgm ends a word at a Thai tone mark, which would leave a query such as ป่า with no trigram.
# Folded text has no capitals, so a capital can stand for each mark without a false match.
LETTERS_BY_MARK = str.maketrans("\u0e47\u0e48\u0e49\u0e4a\u0e4b\u0e4c", "ABCDEF")


def encode_search_text(text: str) -> str:
    """Return the form in which `ContentItem.search_text` is stored and queried."""
    return fold_for_search(text).translate(LETTERS_BY_MARK)
