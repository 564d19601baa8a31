"""Parses Moodle's GIFT format. Single-answer multiple choice and true/false are imported."""

import html
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from rabiang.exams.importing.drafts import ParsedFile, QuestionDraft, SourceLine, join_lines
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode
from rabiang.exams.importing.scripts import format_subscript, format_superscript

BLANK = "_____"
FULL_WEIGHT = 100

# While a question is split, each escaped control character is replaced by a noncharacter.
ESCAPABLE_CHARACTERS = "~=#{}:\\n"
PLACEHOLDERS = "".join(chr(0xFDD0 + index) for index in range(len(ESCAPABLE_CHARACTERS)))
UNESCAPED_CHARACTERS = str.maketrans(PLACEHOLDERS, "~=#{}:\\\n")
ESCAPE = re.compile(r"\\([~=#{}:\\n])")

TITLE = re.compile(r"::.*?::", re.DOTALL)
QUESTION = re.compile(r"(?P<before>[^{}]*)\{(?P<answers>[^{}]*)\}(?P<after>[^{}]*)")
TEXT_FORMAT = re.compile(r"\[(html|markdown|plain|moodle)\]")
ANSWER = re.compile(r"(?P<sign>[=~])\s*(?:%(?P<weight>-?\d{1,3}(?:\.\d+)?)%)?(?P<text>[^=~]*)")
TRUTH_VALUES = {"T": 0, "TRUE": 0, "F": 1, "FALSE": 1}
# Braces that hold answers, which tell them from a set such as {1, 2} in a typed paper.
ANSWER_BLOCK = re.compile(r"\{\s*(?:[=~#]|(?:T|F|TRUE|FALSE)\s*[#}])")
GIFT_ONLY_LINE = re.compile(r"^[ \t]*(?:::|\$CATEGORY:|\[(?:html|markdown)\])|\{\}[ \t]*$", re.M)

HTML_COMMENT = re.compile(r"<!--(?:(?!<!--|-->).)*-->", re.DOTALL)
HTML_BREAK = re.compile(r"<br ?/?>|</(?:p|div|li|tr)>", re.IGNORECASE)
HTML_SCRIPT = re.compile(r"<(su[bp])>([^<]*)</\1>", re.IGNORECASE)
HTML_TAG = re.compile(r"</?[A-Za-z][^<>]*>")
IMAGE = re.compile(r"<img\b|!\[", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class GiftAnswer:
    is_marked_wrong: bool
    weight: float
    text: str
    feedback: str


def has_gift_syntax(text: str) -> bool:
    return bool(ANSWER_BLOCK.search(text) or GIFT_ONLY_LINE.search(text))


def iterate_blocks(lines: list[SourceLine]) -> Iterator[list[SourceLine]]:
    content_lines = [
        line for line in lines if not line.text.lstrip().startswith(("//", "$CATEGORY:"))
    ]
    for has_text, block in groupby(content_lines, key=lambda line: bool(line.text.strip())):
        if has_text:
            yield list(block)


def format_script(match: re.Match[str]) -> str:
    return (format_superscript if match[1].lower() == "sup" else format_subscript)(match[2])


def convert_text(text: str, default_format: str) -> str:
    text = text.strip()
    format_tag = TEXT_FORMAT.match(text)
    text = text[format_tag.end() if format_tag else 0 :].translate(UNESCAPED_CHARACTERS)
    if (format_tag[1] if format_tag else default_format) == "html":
        text = HTML_SCRIPT.sub(format_script, HTML_COMMENT.sub("", text))
        text = html.unescape(HTML_TAG.sub("", HTML_BREAK.sub("\n", text)))
    return text.strip()


def parse_answer(match: re.Match[str]) -> GiftAnswer:
    text, _, feedback = match["text"].partition("#")
    default_weight = FULL_WEIGHT if match["sign"] == "=" else 0
    return GiftAnswer(
        match["sign"] == "~", float(match["weight"] or default_weight), text, feedback
    )


def read_answers(draft: QuestionDraft, source: str, text_format: str) -> bool:
    """Fill in the choices and the key. Return False for a type that is not supported."""
    source, _, general_feedback = source.partition("####")
    truth_value, *truth_feedback = (part.strip() for part in source.split("#"))
    if truth_value.upper() in TRUTH_VALUES:
        draft.choices = ["ถูก", "ผิด"] if re.search("[ก-๙]", draft.stem) else ["True", "False"]
        draft.marked_indexes = [TRUTH_VALUES[truth_value.upper()]]
        feedback = next(filter(None, truth_feedback), "")
    else:
        answers = [parse_answer(match) for match in ANSWER.finditer(source)]
        # No wrong answer means short answer or matching. A partial weight means partial credit.
        if not source.lstrip().startswith(("=", "~")):
            return False
        if not any(answer.is_marked_wrong for answer in answers):
            return False
        if any(0 < answer.weight < FULL_WEIGHT for answer in answers):
            return False
        draft.choices = [convert_text(answer.text, text_format) for answer in answers]
        draft.marked_indexes = [i for i, answer in enumerate(answers) if answer.weight > 0]
        feedback = next((answer.feedback for answer in answers if answer.weight > 0), "")
    draft.explanation = convert_text(general_feedback or feedback, text_format)
    return True


def read_block(parsed_file: ParsedFile, block: list[SourceLine]) -> None:
    source = ESCAPE.sub(
        lambda match: PLACEHOLDERS[ESCAPABLE_CHARACTERS.index(match[1])], join_lines(block)
    )
    title = TITLE.match(source)
    match = QUESTION.fullmatch(source[title.end() if title else 0 :].strip())
    if match is None:
        is_description = "{" not in source and "}" not in source
        code = ProblemCode.UNRECOGNISED_TEXT if is_description else ProblemCode.MALFORMED_QUESTION
        parsed_file.report_problem(code, block[0])
        return
    format_tag = TEXT_FORMAT.match(match["before"])
    text_format = format_tag[1] if format_tag else "moodle"
    stem = match["before"] + (BLANK + match["after"] if match["after"] else "")
    draft = QuestionDraft(
        block[0], stem=convert_text(stem, text_format), is_markdown=text_format == "markdown"
    )
    if not read_answers(draft, match["answers"], text_format):
        parsed_file.report_problem(ProblemCode.UNSUPPORTED_QUESTION_TYPE, block[0])
        return
    if IMAGE.search(source):
        draft.report_problem(ProblemCode.IMAGE_NOT_IMPORTED)
    parsed_file.drafts.append(draft)


def parse_gift(lines: list[SourceLine]) -> ParsedFile:
    parsed_file = ParsedFile()
    for block in iterate_blocks(lines):
        read_block(parsed_file, block)
    return parsed_file
