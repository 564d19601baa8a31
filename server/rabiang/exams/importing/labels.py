"""Choice labels and question numbers, as typed."""

import re
from dataclasses import dataclass

from rabiang.core.text import THAI_DIGITS

# The Thai labels are not consecutive code points: ฃ, ฅ and ฆ are skipped.
THAI_LABELS = "กขคงจฉชซ"
LATIN_LABELS = "abcdefgh"
DIGIT_LABELS = "12345678"
ALPHABETS = (THAI_LABELS, LATIN_LABELS, DIGIT_LABELS)

LETTER = f"[{THAI_LABELS}a-hA-H]"
LABEL = f"[{THAI_LABELS}a-hA-H1-8๑-๘]"
NUMBER = "[0-9๐-๙]{1,3}"
# `\b` does not work in Thai, where vowel and tone marks are not word characters.
WORD_CHARACTER = "[0-9A-Za-zก-๙]"
KEY_MARKS = "*✓✔"

# The lookahead rejects decimals (1.5) and abbreviations (ก.พ., ค.ศ., a.m.).
MARKER = (
    rf"(?P<opening>\()?(?P<label>{LETTER}|{NUMBER})"
    r"(?P<closing>(?(opening)\)|(?:\)|\.\)|\.(?!(?<=\d\.)\d|[ก-ฮ]{1,2}\.|[A-Za-z]\.))))"
)
LEADING_MARKER = re.compile(rf"(?P<key_mark>[{KEY_MARKS}] ?)?{MARKER}")
INLINE_MARKER = re.compile(rf"(?:(?<=\s)|(?<=[ก-๙])(?=\())(?P<key_mark>[{KEY_MARKS}])?{MARKER}")


@dataclass(frozen=True, slots=True)
class Marker:
    """A label with its punctuation, such as `ก.` or `(2)`, and its span in a line."""

    alphabet: str
    index: int
    punctuation: str
    has_key_mark: bool
    start: int
    end: int

    @property
    def is_number(self) -> bool:
        return self.alphabet == DIGIT_LABELS

    @property
    def style(self) -> tuple[str, str]:
        return self.alphabet, self.punctuation


def parse_label(label: str) -> tuple[str, int] | None:
    """Return the alphabet of `label` and its zero-based index there."""
    folded_label = label.translate(THAI_DIGITS).lower()
    if len(folded_label) != 1:
        return None
    for alphabet in ALPHABETS:
        if folded_label in alphabet:
            return alphabet, alphabet.index(folded_label)
    return None


def build_marker(match: re.Match[str]) -> Marker:
    alphabet, index = parse_label(match["label"]) or (DIGIT_LABELS, int(match["label"]) - 1)
    punctuation = (match["opening"] or "") + match["closing"]
    return Marker(alphabet, index, punctuation, bool(match["key_mark"]), *match.span())


def find_leading_marker(text: str) -> Marker | None:
    match = LEADING_MARKER.match(text)
    return build_marker(match) if match else None


def list_inline_markers(text: str) -> list[Marker]:
    return [build_marker(match) for match in INLINE_MARKER.finditer(text)]
