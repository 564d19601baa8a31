"""The sections of a to-do list, as ranges of due times that an index can read."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    literal,
    select,
    union_all,
)

from rabiang.assignments.status import build_minute_start
from rabiang.classes.parameters import NOW, Parameters
from rabiang.classwork.schemas import ToDoSection
from rabiang.core.clock import get_day_bounds, get_local_date

OPEN_SECTIONS = [section for section in ToDoSection if section is not ToDoSection.DONE]
# The days after today that count as this week.
WEEK = timedelta(days=7)

TIME = DateTime(timezone=True)
NO_START, NO_END = cast(literal("-infinity"), TIME), cast(literal("infinity"), TIME)
END_OF_TODAY = bindparam("end_of_today", type_=TIME)
END_OF_WEEK = bindparam("end_of_week", type_=TIME)
DUE_RANGES = {
    ToDoSection.MISSING: (NO_START, build_minute_start(NOW)),
    ToDoSection.TODAY: (build_minute_start(NOW), END_OF_TODAY),
    ToDoSection.THIS_WEEK: (END_OF_TODAY, END_OF_WEEK),
    ToDoSection.LATER: (END_OF_WEEK, NO_END),
    ToDoSection.DONE: (NO_START, NO_END),
}
# SQLAlchemy does not cache the compiled form of a statement with VALUES.
ALL_SECTIONS = union_all(
    *(
        select(
            literal(section.value).label("name"),
            literal(section is ToDoSection.DONE).label("is_done"),
            starts_at.label("starts_at"),
            ends_at.label("ends_at"),
        )
        for section, (starts_at, ends_at) in DUE_RANGES.items()
    )
).subquery("all_sections")
# The requested sections. It takes `now` and the parameters from `bind_sections`.
SECTIONS = (
    select(ALL_SECTIONS)
    .where(ALL_SECTIONS.c.name == any_(bindparam("sections", type_=ARRAY(Text))))
    .cte("sections")
)


def build_section_filter(
    is_done: SQLColumnExpression[bool], due_at: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """The condition that joins work to its row of `SECTIONS`."""
    return and_(
        is_done == SECTIONS.c.is_done, due_at >= SECTIONS.c.starts_at, due_at < SECTIONS.c.ends_at
    )


def bind_sections(
    sections: Sequence[ToDoSection], now: datetime, time_zone: ZoneInfo
) -> Parameters:
    """Empty `sections` means all but `DONE`."""
    _, end_of_today = get_day_bounds(get_local_date(now, time_zone), time_zone)
    return {
        "sections": sections or OPEN_SECTIONS,
        "end_of_today": end_of_today,
        "end_of_week": end_of_today + WEEK,
    }
