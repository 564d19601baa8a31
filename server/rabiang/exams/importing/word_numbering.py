"""Computes Word's automatic list numbers, which are not in the text of a paragraph."""

import re
from dataclasses import dataclass, replace
from string import ascii_lowercase, ascii_uppercase

from docx.oxml.ns import qn
from docx.oxml.xmlchemy import BaseOxmlElement

LEVEL_COUNT = 9
MAX_STYLE_DEPTH = 10
MAX_TEMPLATE_LENGTH = 40
LETTERS_BY_FORMAT = {
    "thaiLetters": "กขคงจฉชซฌญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรลวศษสหฬอฮ",
    "lowerLetter": ascii_lowercase,
    "upperLetter": ascii_uppercase,
    "lowerRoman": ("i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x"),
    "upperRoman": ("I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X"),
}
TO_THAI_DIGITS = str.maketrans("0123456789", "๐๑๒๓๔๕๖๗๘๙")


@dataclass(frozen=True, slots=True)
class ListLevel:
    number_format: str
    template: str
    start: int


@dataclass(slots=True)
class ListInstance:
    """A `w:num`. Instances of one abstract list share counters, except where they restart."""

    abstract_id: str
    levels: dict[int, ListLevel]
    unused_restarts: set[int]


def get_value(element: BaseOxmlElement, *path: str) -> str | None:
    child = element.find("/".join(qn(tag) for tag in path))
    return None if child is None else str(child.get(qn("w:val"), ""))


def parse_levels(parent: BaseOxmlElement) -> dict[int, ListLevel]:
    return {
        int(level.get(qn("w:ilvl"), 0)): ListLevel(
            get_value(level, "w:numFmt") or "decimal",
            (get_value(level, "w:lvlText") or "")[:MAX_TEMPLATE_LENGTH],
            int(get_value(level, "w:start") or 1),
        )
        for level in parent.iter(qn("w:lvl"))
    }


def parse_instances(numbering: BaseOxmlElement) -> dict[str, ListInstance]:
    abstract_lists = {
        element.get(qn("w:abstractNumId")): parse_levels(element)
        for element in numbering.iter(qn("w:abstractNum"))
    }
    instances = {}
    for element in numbering.iter(qn("w:num")):
        abstract_id = get_value(element, "w:abstractNumId") or ""
        inherited = abstract_lists.get(abstract_id, {})
        levels = {index: inherited[index] for index in range(LEVEL_COUNT) if index in inherited}
        levels |= parse_levels(element)
        restarts = set()
        for override in element.iter(qn("w:lvlOverride")):
            index = int(override.get(qn("w:ilvl"), 0))
            start = get_value(override, "w:startOverride")
            if start and index in levels:
                levels[index] = replace(levels[index], start=int(start))
                restarts.add(index)
        instances[element.get(qn("w:numId"))] = ListInstance(abstract_id, levels, restarts)
    return instances


def format_number(number: int, number_format: str) -> str:
    letters = LETTERS_BY_FORMAT.get(number_format, "")
    if 1 <= number <= len(letters):
        return letters[number - 1]
    return str(number).translate(TO_THAI_DIGITS) if number_format == "thaiNumbers" else str(number)


class ListNumberer:
    def __init__(self, numbering: BaseOxmlElement | None, styles: BaseOxmlElement) -> None:
        self.instances = {} if numbering is None else parse_instances(numbering)
        self.styles = {style.get(qn("w:styleId")): style for style in styles.iter(qn("w:style"))}
        self.counters: dict[str, dict[int, int]] = {}

    def find_list_property(self, paragraph: BaseOxmlElement, tag: str) -> str | None:
        """Read `tag` from the paragraph, or else from the styles that it inherits from."""
        element = paragraph
        style_id = get_value(paragraph, "w:pPr", "w:pStyle")
        for _ in range(MAX_STYLE_DEPTH):
            value = get_value(element, "w:pPr", "w:numPr", tag)
            if value is not None or style_id not in self.styles:
                return value
            element = self.styles[style_id]
            style_id = get_value(element, "w:basedOn")
        return None

    def build_next_label(self, paragraph: BaseOxmlElement) -> str:
        """Advance the paragraph's list and return its label, or "" if it is in no list."""
        instance = self.instances.get(self.find_list_property(paragraph, "w:numId") or "")
        level_index = int(self.find_list_property(paragraph, "w:ilvl") or 0)
        if instance is None or level_index not in instance.levels:
            return ""
        level = instance.levels[level_index]
        previous = self.counters.get(instance.abstract_id, {})
        counters = {index: number for index, number in previous.items() if index < level_index}
        restarts = level_index in instance.unused_restarts or level_index not in previous
        counters[level_index] = level.start if restarts else previous[level_index] + 1
        instance.unused_restarts.discard(level_index)
        self.counters[instance.abstract_id] = counters
        if level.number_format == "bullet":
            return "•"

        def format_placeholder(match: re.Match[str]) -> str:
            index = int(match[1]) - 1
            named_level = instance.levels.get(index, level)
            return format_number(counters.get(index, named_level.start), named_level.number_format)

        return re.sub(r"%(\d)", format_placeholder, level.template)
