import pytest


def test_multiple_choice_with_title_comment_and_feedback(preview):
    source = "// Birds\n::Q1::Which can fly? {\n~cat#No\n=bird#It has wings\n}"

    [question] = preview(source).questions

    assert (question.q, question.choices) == ("Which can fly?", ["cat", "bird"])
    assert (question.answer_index, question.explanation) == (1, "It has wings")


def test_true_or_false_has_choices_in_the_language_of_the_question(read_questions):
    assert read_questions("ปลาบินได้{F}") == [("ปลาบินได้", ["ถูก", "ผิด"], 1)]


def test_missing_word_becomes_a_blank(read_questions):
    assert read_questions("A {~cat =bird} flies.") == [("A _____ flies.", ["cat", "bird"], 1)]


def test_escaped_control_characters_are_text(read_questions):
    assert read_questions(r"\{x\}\: {=x \= 1 ~\#2}") == [("{x}:", ["x = 1", "#2"], 0)]


def test_html_becomes_text_and_keeps_exponents(read_questions):
    [(q, _, _)] = read_questions("[html]<p>x<sup>2</sup> &lt; 4</p>{=yes ~no}")

    assert q == "x² < 4"


@pytest.mark.parametrize(
    "answers", ["{}", "{#4}", "{=one =1}", "{=a->1 =b->2}", "{~%50%a ~%50%b ~c}"]
)
def test_unsupported_type_is_reported(read_problems, answers):
    assert read_problems(f"Fine{{T}}\n\nOther {answers}") == [(3, "unsupported_question_type")]


def test_unclosed_brace_does_not_swallow_the_next_question(read_questions, read_problems):
    source = "First {=a ~b\n\nSecond {~a =b}"

    assert read_questions(source) == [("Second", ["a", "b"], 1)]
    assert read_problems(source) == [(1, "malformed_question")]


def test_paper_about_sets_is_not_read_as_gift(read_questions):
    paper = "1. ข้อใดเป็นเซตว่าง\nก. {}\nข. {0}\nตอบ ก"

    assert read_questions(paper) == [("ข้อใดเป็นเซตว่าง", ["{}", "{0}"], 0)]
