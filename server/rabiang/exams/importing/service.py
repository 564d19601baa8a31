import re

from rabiang.exams.importing.curriculum_tags import resolve_indicator, resolve_standard_code
from rabiang.exams.importing.drafts import QuestionDraft, SourceLine
from rabiang.exams.importing.formats import parse_file
from rabiang.exams.importing.keys import resolve_key
from rabiang.exams.importing.limits import MAX_PASSAGE_LENGTH
from rabiang.exams.importing.schemas import ImportedQuestion, QuestionImportPreview
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode
from rabiang.exams.importing.source_text import convert_to_source_text
from rabiang.exams.importing.titles import find_title
from rabiang.exams.schemas.papers import MAX_CHOICE_COUNT, MAX_QUESTION_COUNT, MIN_CHOICE_COUNT

UNDERLINE_REFERENCE = re.compile(r"ขีดเส้นใต้|underlined", re.IGNORECASE)


def check_content(draft: QuestionDraft) -> None:
    if not draft.stem:
        draft.report_problem(ProblemCode.EMPTY_QUESTION)
    if len(draft.choices) < MIN_CHOICE_COUNT:
        draft.report_problem(ProblemCode.TOO_FEW_CHOICES)
    if len(draft.choices) > MAX_CHOICE_COUNT:
        draft.report_problem(ProblemCode.TOO_MANY_CHOICES)
    if not all(draft.choices):
        draft.report_problem(ProblemCode.EMPTY_CHOICE)
    if UNDERLINE_REFERENCE.search(draft.stem):
        draft.report_problem(ProblemCode.UNDERLINE_NOT_IMPORTED)
    if len(draft.passage) > MAX_PASSAGE_LENGTH:
        draft.report_problem(ProblemCode.PASSAGE_TOO_LONG)
        draft.passage = ""


def resolve_answer_index(draft: QuestionDraft) -> int | None:
    """Return the one choice on which every key of `draft` agrees, or report why there is none."""
    if not draft.choices:
        return None
    indexes = set(draft.marked_indexes)
    for key in draft.keys:
        key_indexes, remark = resolve_key(draft, key.value)
        if not key_indexes:
            draft.report_problem(ProblemCode.INVALID_KEY, key.line)
            return None
        indexes |= key_indexes
        if len(indexes) > 1:
            draft.report_problem(ProblemCode.CONFLICTING_KEYS, key.line)
            return None
        draft.explanation = draft.explanation or remark
    if len(indexes) == 1:
        return indexes.pop()
    draft.report_problem(ProblemCode.CONFLICTING_KEYS if indexes else ProblemCode.MISSING_KEY)
    return None


def build_question(draft: QuestionDraft) -> ImportedQuestion:
    check_content(draft)
    answer_index = resolve_answer_index(draft)
    standard_code = resolve_standard_code(draft)
    convert = str if draft.is_markdown else convert_to_source_text
    return ImportedQuestion(
        q=convert(draft.stem),
        choices=[convert(choice) for choice in draft.choices],
        answer_index=answer_index,
        line_number=draft.line.number,
        passage=convert(draft.passage) or None,
        explanation=convert(draft.explanation) or None,
        standard_code=standard_code,
        indicator=resolve_indicator(draft, standard_code),
    )


def build_import_preview(content: bytes, file_name: str) -> QuestionImportPreview:
    """Parse a file into questions and problems. Call it in a thread."""
    parsed_file = parse_file(content, file_name)
    drafts = parsed_file.drafts[:MAX_QUESTION_COUNT]
    if len(parsed_file.drafts) > len(drafts):
        parsed_file.report_problem(
            ProblemCode.TOO_MANY_QUESTIONS, parsed_file.drafts[len(drafts)].line
        )
    if not drafts and not parsed_file.problems:
        parsed_file.report_problem(ProblemCode.NO_QUESTIONS, SourceLine(1, ""))
    questions = [build_question(draft) for draft in drafts]
    problems = parsed_file.problems + [
        problem.model_copy(update={"question_index": index})
        for index, draft in enumerate(drafts)
        for problem in draft.problems
    ]
    problems.sort(key=lambda problem: problem.line_number)
    title = find_title(parsed_file.heading_lines)
    return QuestionImportPreview(title=title, questions=questions, errors=problems)
