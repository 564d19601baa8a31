from collections import Counter
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from rabiang.check_in.hours import DayRange

STEP = timedelta(minutes=15)
# London, New York and Lord Howe change their clocks within the sampled dates.
TIME_ZONES = [
    "Asia/Bangkok",
    "Asia/Kathmandu",
    "Europe/London",
    "America/New_York",
    "Australia/Lord_Howe",
]


@given(
    time_zone=st.sampled_from(TIME_ZONES).map(ZoneInfo),
    start_step=st.integers(0, 45 * 96),
    step_count=st.integers(0, 5 * 96),
    month=st.sampled_from([3, 4]),
)
def test_split_matches_counting_each_quarter_hour(time_zone, start_step, step_count, month):
    start = datetime(2027, 2, 27, tzinfo=UTC) + start_step * STEP
    day_range = DayRange.for_month(date(2027, month, 15), time_zone)
    step_counts = Counter(
        (start + index * STEP).astimezone(time_zone).date() for index in range(step_count)
    )

    seconds = day_range.sum_seconds_by_day([(start, start + step_count * STEP)])

    assert seconds == [step_counts[day] * STEP.seconds for day in day_range.days]


def test_day_on_which_the_clocks_go_forward_has_23_hours():
    day_range = DayRange(date(2027, 3, 28), 1, ZoneInfo("Europe/London"))
    interval = (datetime(2027, 3, 27, tzinfo=UTC), datetime(2027, 3, 30, tzinfo=UTC))

    assert day_range.sum_seconds_by_day([interval]) == [23 * 3_600]
