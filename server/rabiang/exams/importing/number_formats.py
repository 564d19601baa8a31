"""Displays a workbook's numbers as Excel does, so that the choice 25% is not imported as 0.25."""

import re
from decimal import ROUND_HALF_UP, Decimal, InvalidOperation, localcontext

DECIMAL_FORMAT = re.compile(r"(?P<grouping>#,##)?0(?:\.(?P<decimals>0+))?(?P<percent>%)?")
# Text, and the zero padding that the table reader has already applied.
VERBATIM_FORMAT = re.compile(r"@|00+")


def apply_number_format(value: str, number_format: str) -> str | None:
    """Return None for a date, time, fraction, currency or any other unsupported format."""
    if VERBATIM_FORMAT.fullmatch(number_format):
        return value
    match = DECIMAL_FORMAT.fullmatch(number_format)
    if match is None:
        return None
    grouping = "," if match["grouping"] else ""
    specification = f"{grouping}.{len(match['decimals'] or '')}{match['percent'] or 'f'}"
    try:
        with localcontext(rounding=ROUND_HALF_UP):
            return format(Decimal(value), specification)
    except InvalidOperation:
        return None
