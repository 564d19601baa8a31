from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.exams.shuffling import (
    build_choice_orders,
    build_question_order,
    count_movable_choices,
    find_linked_questions,
)


@pytest.mark.parametrize(
    "last_choice",
    ["ถูกทุกข้อ", "ไม่มีข้อใดถูก", "ถูกทั้งหมด", "ผิดทุกข้อ", "All of the above", "None of these"],
)
def test_summary_choice_stays_last(last_choice):
    assert count_movable_choices(["แมว", "ปลา", "นก", last_choice]) == 3


@pytest.mark.parametrize(
    "choice",
    [
        "ก และ ข",
        "ก. และ ค.",
        "ถูกทั้งข้อ ก และ ข",
        "ข้อ ก และข้อ ค ถูก",
        "ทั้ง ก, ข",
        "กและข",
        "ข้อ ๑ และ ๒",
        "Both A and C",
        "(a) or (b)",
        "A and B.",
    ],
)
def test_choice_that_names_others_keeps_every_choice_in_position(choice):
    assert count_movable_choices(["แมว", "ปลา", choice, "นก"]) == 0


def test_ordinary_choices_are_all_movable():
    assert count_movable_choices(["นกและงู", "13 เซนติเมตร", "salt and water", "ข้อเท้า"]) == 4


def test_question_that_names_another_is_linked_to_it():
    assert find_linked_questions(["หา x", "หา y", "หา z", "จากข้อ ๒ หา y + 1"]) == {1, 3}


@given(st.uuids(), st.lists(st.booleans(), max_size=40))
def test_question_order_is_a_permutation_that_moves_only_movable_questions(attempt_id, is_movable):
    order = build_question_order(attempt_id, is_movable)

    assert sorted(order) == list(range(len(is_movable)))
    assert all(order[index] == index for index, movable in enumerate(is_movable) if not movable)


def test_attempts_get_all_24_orders_of_four_choices():
    orders = {tuple(build_choice_orders(UUID(int=seed), [4], [4])[0]) for seed in range(500)}

    assert len(orders) == 24
