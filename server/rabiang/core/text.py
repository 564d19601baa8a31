import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression

THAI_DIGITS = str.maketrans("๐๑๒๓๔๕๖๗๘๙", "0123456789")
# NIKHAHIT + SARA AA is a second way to type SARA AM. The tone mark is on either side of NIKHAHIT.
DECOMPOSED_SARA_AM = re.compile("\u0e4d([\u0e48-\u0e4b]?)\u0e32")
TONE_AFTER_SARA_AM = re.compile("\u0e33([\u0e48-\u0e4b])")
NAME_PREFIX = re.compile(
    r"^(เด็กชาย|เด็กหญิง|ด\.ช\.|ด\.ญ\.|นางสาว|น\.ส\.|นาย|นาง)\s*(?=[ก-ฮเ-ไA-Za-z])"
)


def fold_for_search(text: str) -> str:
    """Map the different ways to type the same text to one form, for search and matching."""
    text = unicodedata.normalize("NFC", text).replace("\u200b", "").replace("เเ", "แ")
    text = DECOMPOSED_SARA_AM.sub("\\1\u0e33", text)
    text = TONE_AFTER_SARA_AM.sub("\\1\u0e33", text)
    return " ".join(text.translate(THAI_DIGITS).casefold().split())


def build_search_filter(folded_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match `query` as a literal substring of a column that holds `fold_for_search` output."""
    return folded_column.contains(fold_for_search(query), autoescape=True)


def remove_name_prefix(display_name: str) -> str:
    return NAME_PREFIX.sub("", display_name)
