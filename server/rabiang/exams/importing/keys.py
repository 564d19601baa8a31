"""Keys as teachers type them: after a question, or as a list at the end."""

import re
from dataclasses import dataclass

from rabiang.core.text import fold_for_search
from rabiang.exams.importing.drafts import QuestionDraft
from rabiang.exams.importing.labels import LABEL, NUMBER, WORD_CHARACTER, parse_label

KEYWORD = r"(?:เฉลย(?:คำตอบ)?|คำตอบ(?:ที่ถูก(?:ต้อง)?)?(?:คือ)?|ตอบ|(?:correct )?answer|ans\.?|key)"
# The label is followed by no word, decimal or abbreviation.
KEY_LABEL = rf"(?:ข้อ ?)?\(?(?P<label>{LABEL})(?!{WORD_CHARACTER}|\.\d|\.[ก-ฮ]\.)[.)]{{0,2}}"

KEY_LINE = re.compile(
    rf"[(\[]?{KEYWORD}(?P<separator> ?[:：=] ?| |(?=ข้อ ?{LABEL}\W?$))(?P<value>.*)", re.IGNORECASE
)
TRAILING_KEY = re.compile(rf"\s[(\[]?{KEYWORD} ?[:：=]? ?{KEY_LABEL}\]?$", re.IGNORECASE)
LABELLED_VALUE = re.compile(rf"{KEY_LABEL}\]?(?P<remainder>.*)", re.DOTALL)
FURTHER_LABELS = re.compile(rf"(?:,|/|และ|หรือ|กับ|and|or|&)? ?{KEY_LABEL}(?: ?,.*)?", re.IGNORECASE)

KEY_LIST_HEADING = re.compile(
    r"(?:เฉลย(?:คำตอบ|ข้อสอบ|แบบ|วิชา|ท้าย|ตอนที่).{0,120}|เฉลย|คำตอบ|answer keys?|answers|keys?) ?:?",
    re.IGNORECASE,
)
KEY_LIST_PREFIX = re.compile(rf"(?:answer key|answers|{KEYWORD}) ?[:：]? ?", re.IGNORECASE)
KEY_ENTRY = re.compile(
    rf"(?:ข้อ(?:ที่)? ?)?(?P<number>{NUMBER})(?: ?[.):=-] ?| |(?!\d))(?:{KEYWORD} ?:? ?)?"
    rf"{KEY_LABEL}[ ,;]*",
    re.IGNORECASE,
)
KEY_TABLE_HEADINGS = re.compile(rf"(?:ข้อ(?:ที่)?|no\.?|{KEYWORD}| )+", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class KeyEntry:
    question_number: int
    value: str


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def find_key_value(text: str) -> str | None:
    """Return what follows the keyword in a line such as `เฉลย: ก`."""
    match = KEY_LINE.fullmatch(collapse_spaces(text))
    if match is None or not match["value"]:
        return None
    # Without a colon, "Answer a question" and "ตอบ คำถามข้อ 3" are instructions.
    has_colon = bool(match["separator"].strip())
    labelled_value = LABELLED_VALUE.fullmatch(match["value"])
    is_key = has_colon or (labelled_value and not (text.isascii() and labelled_value["remainder"]))
    return match["value"] if is_key else None


def is_bare_label(value: str) -> bool:
    match = LABELLED_VALUE.fullmatch(value)
    return match is not None and not match["remainder"]


def parse_key_entries(text: str, *, allows_remark: bool) -> list[KeyEntry]:
    """Parse `1. ก 2. ข`, or with `allows_remark` also `1. ก เพราะ…`. Return [] for other text."""
    text = collapse_spaces(text)
    entries: list[KeyEntry] = []
    offset = 0
    while match := KEY_ENTRY.match(text, offset):
        entries.append(KeyEntry(int(match["number"]), match["label"]))
        offset = match.end()
    if offset == len(text):
        return entries
    if allows_remark and len(entries) == 1:
        return [KeyEntry(entries[0].question_number, f"{entries[0].value} {text[offset:]}")]
    return []


def parse_key_table(number_row: str, key_row: str) -> list[KeyEntry]:
    """Parse a row of consecutive question numbers that has a row of keys under it."""
    numbers, labels = (
        [cell for cell in row.split() if not KEY_TABLE_HEADINGS.fullmatch(cell)]
        for row in (number_row, key_row)
    )
    if len(numbers) < 2 or len(numbers) != len(labels) or not all(map(is_bare_label, labels)):
        return []
    if not all(re.fullmatch(rf"{NUMBER}\.?", number) for number in numbers):
        return []
    values = [int(number.rstrip(".")) for number in numbers]
    if values != list(range(values[0], values[0] + len(values))):
        return []
    return [KeyEntry(number, label) for number, label in zip(values, labels, strict=True)]


def find_choice_indexes(draft: QuestionDraft, text: str) -> set[int]:
    folded_text = fold_for_search(text)
    return {i for i, choice in enumerate(draft.choices) if fold_for_search(choice) == folded_text}


def find_label_indexes(draft: QuestionDraft, label: str) -> set[int]:
    """Return the choices that `label` can mean. More than one makes it ambiguous."""
    parsed_label = parse_label(label)
    if parsed_label is None:
        return set()
    alphabet, index = parsed_label
    if any(own_label in alphabet for own_label in draft.labels):
        return {i for i, own_label in enumerate(draft.labels) if own_label == alphabet[index]}
    # With choices ก to ง, the key `2` is the second choice, or the choice whose text is 2.
    by_index = {index} if index < len(draft.choices) else set()
    return by_index | find_choice_indexes(draft, label)


def resolve_key(draft: QuestionDraft, value: str) -> tuple[set[int], str]:
    """Return the indexes of the choices that `value` names, and any remark that follows it."""
    match = LABELLED_VALUE.fullmatch(value)
    if match is None:
        return find_choice_indexes(draft, value), ""
    indexes = find_label_indexes(draft, match["label"])
    remainder = match["remainder"].strip()
    if not remainder:
        return indexes, ""
    if text_indexes := find_choice_indexes(draft, value):
        return text_indexes, ""
    if text_indexes := find_choice_indexes(draft, remainder):
        return (indexes if indexes <= text_indexes else indexes | text_indexes), ""
    if further_label := FURTHER_LABELS.fullmatch(remainder):
        return indexes | find_label_indexes(draft, further_label["label"]), ""
    # `3 เมตร` is an answer, not a label with a remark, unless the choices are numbered.
    if match["label"].isdigit() and not "".join(draft.labels).isdigit():
        return set(), ""
    return indexes, remainder.lstrip(":-– ")
