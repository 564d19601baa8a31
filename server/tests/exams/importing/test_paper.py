import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.rich_text.parser import parse_markdown

ANIMALS = ["แมว", "นก", "ปลา", "กบ"]
QUESTION = ("สัตว์ใดบินได้", ANIMALS, 1)
CHOICES = "ก. แมว\nข. นก\nค. ปลา\nง. กบ\n"


def type_question(number, key="เฉลย: ข\n"):
    return f"{number}. สัตว์ใดบินได้\n{CHOICES}{key}"


@pytest.mark.parametrize("number", ["1.", "1)", "ข้อ 1.", "ข้อ 1", "ข้อที่ ๑", "๑.", "(1)", ""])
def test_question_number_styles(read_questions, number):
    assert read_questions(f"{number} สัตว์ใดบินได้\n{CHOICES}ตอบ ข") == [QUESTION]


@pytest.mark.parametrize(
    "choices",
    [
        "ก) แมว\nข) นก\nค) ปลา\nง) กบ",
        "(ก) แมว (ข) นก (ค) ปลา (ง) กบ",
        "ก.แมว ข.นก ค.ปลา ง.กบ",
        "ก. แมว\tข. นก\nค. ปลา\tง. กบ",
        "ก. แมว   ค. ปลา\nข. นก   ง. กบ",
        "ก. แมว ค. ปลา\nข. นก ง. กบ",
        "a. แมว\n\nb. นก\n\nc. ปลา\n\nd. กบ",
        "(1) แมว (2) นก (3) ปลา (4) กบ",
        "1. แมว\n2. นก\n3. ปลา\n4. กบ",
        "1. แมว  2. นก\n3. ปลา  4. กบ",
        "๑) แมว  ๓) ปลา\n๒) นก  ๔) กบ",
    ],
)
def test_choice_layouts(read_questions, choices):
    assert read_questions(f"1. สัตว์ใดบินได้\n{choices}\nเฉลย: 2") == [QUESTION]


def test_choices_on_the_line_of_the_question(read_questions):
    assert read_questions("1. สัตว์ใดบินได้ ก. แมว ข. นก ค. ปลา ง. กบ  เฉลย: ข") == [QUESTION]


@pytest.mark.parametrize("choice_count", [2, 4, 5])
def test_numbered_choices_are_told_from_question_numbers(read_questions, choice_count):
    choices = [f"ตัวเลือก{letter}" for letter in "ABCDE"[:choice_count]]
    typed_choices = "".join(f"{n}. {choice}\n" for n, choice in enumerate(choices, start=1))

    questions = read_questions("".join(f"{n}. คำถาม\n{typed_choices}" for n in range(1, 8)))

    assert questions == [("คำถาม", choices, None)] * 7


@pytest.mark.parametrize("choice", ["*ข. นก", "ข.* นก", "ข. นก*", "ข. นก *", "ข. *นก", "ข. นก ✓"])
def test_marked_choice_is_the_key(read_questions, choice):
    assert read_questions(f"1. สัตว์ใดบินได้\nก. แมว\n{choice}\nค. ปลา\nง. กบ") == [QUESTION]


@pytest.mark.parametrize(
    "key_list",
    [
        "เฉลย\n1. ข\n2. ง",
        "เฉลย 1. ข 2. ง",
        "เฉลยข้อสอบ\n๑) ข  ๒) ง",
        "เฉลย\nข้อ 1 ตอบ ข\nข้อ 2 ตอบ ง",
        "เฉลย\nข้อ\t1\t2\nตอบ\tข\tง",
        "เฉลย\nข้อ\tเฉลย\n1\tข\n2\tง",
        "Answer key\n1-B, 2-D",
        "1. ข\n2. ง",
    ],
)
def test_key_list_at_the_end(preview, key_list):
    result = preview(type_question(1, key="") + type_question(2, key="") + key_list)

    assert ([question.answer_index for question in result.questions], result.errors) == ([1, 3], [])


def test_sections_that_restart_at_one_take_their_keys_in_order(read_questions):
    section = type_question(1, key="")

    questions = read_questions(
        f"ตอนที่ 1\n{section}ตอนที่ 2\n{section}เฉลย\nตอนที่ 1\n1. ข\nตอนที่ 2\n1. ง"
    )

    assert [answer_index for _, _, answer_index in questions] == [1, 3]


def test_title_and_numbered_instructions_are_not_questions(preview):
    head = "ข้อสอบกลางภาค\nคำชี้แจง\n1. ข้อสอบมี 1 ข้อ\n2. ห้ามนำข้อสอบออกจากห้อง\n\n"

    result = preview(head + type_question(1))

    assert ([question.line_number for question in result.questions], result.errors) == ([6], [])


def test_passage_belongs_to_the_questions_that_it_names(preview):
    passage = "อ่านข้อความต่อไปนี้แล้วตอบคำถามข้อ 2-3\nนกมีปีก\nปลามีครีบ\n"

    result = preview(type_question(1) + passage + "".join(map(type_question, (2, 3, 4))))

    shared = "นกมีปีก\nปลามีครีบ"
    assert [question.passage for question in result.questions] == [None, shared, shared, None]


def test_abbreviations_are_not_labels(read_questions):
    paper = "1. เดือนใดมี 28 วัน\nค.ศ. 2027\nก. ม.ค. ข. ก.พ. ค. ก.ค. ง. อ.เมือง จ.น่าน"

    assert read_questions(paper) == [
        ("เดือนใดมี 28 วัน\nค.ศ. 2027", ["ม.ค.", "ก.พ.", "ก.ค.", "อ.เมือง จ.น่าน"], None)
    ]


def test_choice_that_names_other_choices_stays_whole(read_questions):
    [(_, choices, _)] = read_questions("1. ข้อใดถูก\nก. แมว\nข. นก\nค. ถูกทั้ง ก. และ ข.\nง. นาย จ. ผิด")

    assert choices[2:] == ["ถูกทั้ง ก. และ ข.", "นาย จ. ผิด"]


def test_statements_before_the_choices_stay_in_the_question(read_questions):
    paper = "1. พิจารณา\nก. นกบินได้\nข. ปลาบินได้\nข้อใดถูก\n1) ก\n2) ก และ ข\nตอบ 1"

    assert read_questions(paper) == [("พิจารณา\nก. นกบินได้\nข. ปลาบินได้\nข้อใดถูก", ["ก", "ก และ ข"], 0)]


def test_explanation_and_standard_follow_the_key(preview):
    paper = type_question(1, key="เฉลย: ข\nอธิบาย: นกมีปีก\nตัวชี้วัด: ว ๑.๒ ป.4/1")

    [question] = preview(paper).questions

    assert (question.explanation, question.standard_code) == ("นกมีปีก", "ว 1.2")


def test_aiken(read_questions):
    paper = "Pick two\nA. 1\nB. 2\nANSWER: B\nPick one\nA) 1\nB) 2\nANSWER: A\n"

    assert read_questions(paper) == [("Pick two", ["1", "2"], 1), ("Pick one", ["1", "2"], 0)]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp874"])
def test_encodings_and_windows_line_ends(read_questions, encoding):
    assert read_questions(type_question(1).replace("\n", "\r\n").encode(encoding)) == [QUESTION]


@pytest.mark.parametrize(
    "text", ["$5 and $6", "2*3*4", "___1___ and ___2___", "- 5", "> 3", "2**3**4", "`a` [b](c)"]
)
def test_text_that_looks_like_markup_is_displayed_as_typed(read_questions, text):
    [(_, choices, _)] = read_questions(f"1. ข้อใดถูก\nก. {text}\nข. ไม่มี")

    assert parse_markdown(choices[0]).plain_text == text


def test_formula_is_kept_as_markup(read_questions):
    [(q, _, _)] = read_questions(f"1. $x_1 * y_2$ เท่ากับ 2*3*4\n{CHOICES}")

    assert q == r"$x_1 * y_2$ เท่ากับ 2\*3\*4"


@pytest.mark.parametrize(
    ("paper", "expected_problem"),
    [
        (type_question(1, key=""), (1, "missing_key")),
        (type_question(1, key="เฉลย: จ"), (6, "invalid_key")),
        (type_question(1, key="เฉลย: ก และ ข"), (6, "conflicting_keys")),
        (type_question(1) + "เฉลย\n1. ค", (8, "conflicting_keys")),
        ("1. ข้อใด\n*ก. แมว\n*ข. นก\nค. ปลา", (1, "conflicting_keys")),
        ("1. ข้อใด\nก. 2\nข. 4\nตอบ 2", (4, "conflicting_keys")),
    ],
)
def test_key_is_never_guessed(read_questions, read_problems, paper, expected_problem):
    assert (read_questions(paper)[0][2], read_problems(paper)) == (None, [expected_problem])


@pytest.mark.parametrize(
    ("paper", "expected_problem"),
    [
        (type_question(1) + type_question(3), (7, "number_out_of_sequence")),
        (type_question(1) + f"สัตว์ใดบินได้\n{CHOICES}ตอบ ข", (7, "number_out_of_sequence")),
        (type_question(1) + "2. จงอธิบายการบินของนก", (7, "too_few_choices")),
        (type_question(1) + "\nบรรทัดที่หลงมา\n" + type_question(2), (8, "unrecognised_text")),
        (type_question(1) + "เฉลย\n2. ก", (8, "key_without_question")),
        ("1. ข้อใด\nก. แมว\nข. นก\nง. กบ\nตอบ ก", (2, "irregular_choice_labels")),
        ("1. ข้อใด\nก. แมว\nข.\nตอบ ก", (1, "empty_choice")),
        (f"1.\n{CHOICES}ตอบ ก", (1, "empty_question")),
        ("1. ข้อใด\n" + "".join(f"{x}. x\n" for x in "กขคงจฉช") + "ตอบ ก", (1, "too_many_choices")),
        (type_question(1) + "มาตรฐาน: ค 9.9", (1, "unknown_standard")),
        (f"1. คำที่ขีดเส้นใต้คืออะไร\n{CHOICES}ตอบ ก", (1, "underline_not_imported")),
        ("บันทึกข้อความ", (1, "no_questions")),
    ],
)
def test_problem_is_reported_with_its_line(read_problems, paper, expected_problem):
    assert read_problems(paper) == [expected_problem]


def test_questions_past_the_limit_are_reported(preview):
    result = preview("".join(type_question(number) for number in range(1, 203)))

    assert len(result.questions) == 200
    assert [(error.line_number, error.code) for error in result.errors] == [
        (1201, "too_many_questions")
    ]


FRAGMENTS = ["1.", "2.", "(1)", "0.", "ก.", "ข)", "a.", "*", "เฉลย", "ตอบ ก", "ตอนที่ 2", "คำชี้แจง"]
FRAGMENTS += ["อ่านข้อ 1-2", "อธิบาย:", "นก", "{", "=", "~", "}", " ", "\t", "\n", "\n", "\n"]


@given(st.lists(st.sampled_from(FRAGMENTS), max_size=40))
def test_question_with_no_key_always_has_a_problem(preview, fragments):
    result = preview("ข้อสอบ\n" + "".join(fragments))

    reported_indexes = {problem.question_index for problem in result.errors}
    for index, question in enumerate(result.questions):
        assert question.answer_index in range(len(question.choices)) or index in reported_indexes
