"""Turning authors' source text into the blocks that the app draws."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from rabiang.content.standards import find_standard
from rabiang.core.errors import TooLargeError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ExamVersion
from rabiang.exams.schemas.papers import (
    MAX_CHOICE_COUNT,
    MIN_CHOICE_COUNT,
    ExamQuestionProblem,
    ExamQuestionSet,
    ExamQuestionSource,
    RenderedPaper,
    RenderedQuestion,
)
from rabiang.organisations.caller import Caller
from rabiang.rich_text.markup import find_image_ids
from rabiang.rich_text.schemas import RichText
from rabiang.rich_text.service import build_rich_text, parse_rich_texts

MAX_PAPER_LENGTH = 300_000
MAX_PAPER_FORMULA_COUNT = 2_000


@dataclass(frozen=True)
class Rendering:
    paper: RenderedPaper
    explanations: list[RichText]
    problems: list[list[ExamQuestionProblem]]
    image_ids: list[UUID]


def list_source_texts(question: ExamQuestionSource) -> list[str]:
    return [question.q, *question.choices, question.passage, question.explanation]


def list_distinct_texts(questions: Sequence[ExamQuestionSource]) -> list[str]:
    return list(dict.fromkeys(text for item in questions for text in list_source_texts(item)))


def find_source_image_ids(questions: Sequence[ExamQuestionSource]) -> set[UUID]:
    return find_image_ids("\n".join(list_distinct_texts(questions)))


def require_renderable_size(texts: Sequence[str]) -> None:
    length = sum(map(len, texts))
    formula_count = sum(text.count("$") for text in texts) // 2
    if length > MAX_PAPER_LENGTH or formula_count > MAX_PAPER_FORMULA_COUNT:
        raise TooLargeError(
            ExamErrorCode.EXAM_PAPER_TOO_LONG,
            f"length={length} exceeds {MAX_PAPER_LENGTH}, "
            f"or formula_count={formula_count} exceeds {MAX_PAPER_FORMULA_COUNT}",
        )


def find_problems(question: ExamQuestionSource, has_bad_markup: bool) -> list[ExamQuestionProblem]:
    choice_count = len(question.choices)
    has_key = question.answer_index is not None and question.answer_index < choice_count
    has_known_standard = not question.standard_code or find_standard(question.standard_code)
    is_present_by_problem = {
        ExamQuestionProblem.EMPTY_QUESTION: not question.q,
        ExamQuestionProblem.EMPTY_CHOICE: not all(question.choices),
        ExamQuestionProblem.TOO_FEW_CHOICES: choice_count < MIN_CHOICE_COUNT,
        ExamQuestionProblem.TOO_MANY_CHOICES: choice_count > MAX_CHOICE_COUNT,
        ExamQuestionProblem.MISSING_KEY: not has_key,
        ExamQuestionProblem.UNKNOWN_STANDARD: not has_known_standard,
        ExamQuestionProblem.INVALID_MARKUP: has_bad_markup,
    }
    return [problem for problem, is_present in is_present_by_problem.items() if is_present]


async def render_questions(
    uow: UnitOfWork, caller: Caller, source: ExamQuestionSet, attached_ids: Collection[UUID]
) -> Rendering:
    """An image must be the caller's own, or one of `attached_ids`."""
    texts = list_distinct_texts(source.questions)
    require_renderable_size(texts)
    parsed = dict(zip(texts, await parse_rich_texts(uow, caller, texts, attached_ids), strict=True))
    rich_texts = {text: RichText(blocks=result.blocks) for text, result in parsed.items()}
    passages = list(dict.fromkeys(item.passage for item in source.questions if item.passage))
    questions = [
        RenderedQuestion(
            stem=rich_texts[question.q],
            choices=[rich_texts[choice] for choice in question.choices],
            passage_index=passages.index(question.passage) if question.passage else None,
        )
        for question in source.questions
    ]
    return Rendering(
        paper=RenderedPaper(
            label_style=source.label_style,
            passages=[rich_texts[passage] for passage in passages],
            questions=questions,
        ),
        explanations=[rich_texts[question.explanation] for question in source.questions],
        problems=[
            find_problems(item, any(parsed[text].problems for text in list_source_texts(item)))
            for item in source.questions
        ],
        image_ids=list({image_id for result in parsed.values() for image_id in result.image_ids}),
    )


def sign_images(caller: Caller, text: RichText) -> RichText:
    """Return `text` with image URLs for `caller`. `text` itself is never changed."""
    if not any(block.type == "image" for block in text.blocks):
        return text
    return build_rich_text(caller, text.model_dump())


def sign_paper_images(caller: Caller, paper: RenderedPaper) -> RenderedPaper:
    questions = [
        RenderedQuestion(
            stem=sign_images(caller, question.stem),
            choices=[sign_images(caller, choice) for choice in question.choices],
            passage_index=question.passage_index,
        )
        for question in paper.questions
    ]
    passages = [sign_images(caller, passage) for passage in paper.passages]
    return RenderedPaper(label_style=paper.label_style, passages=passages, questions=questions)


@lru_cache(maxsize=32)
def parse_rendered_paper(paper_json: str) -> RenderedPaper:
    """Cached, because a whole class starts the same paper at once. Do not mutate the result."""
    return RenderedPaper.model_validate_json(paper_json)


def load_rendered_paper(caller: Caller, version: ExamVersion) -> RenderedPaper:
    paper = parse_rendered_paper(version.rendered_paper_json)
    return sign_paper_images(caller, paper) if version.has_images else paper
