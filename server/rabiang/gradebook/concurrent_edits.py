"""A three-way merge for a record that two teachers can edit at once."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from rabiang.core.errors import ConflictError

# Values by their name on the wire. An absent name equals None.
Fields = Mapping[str, Any]


def format_value(value: object) -> str:
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, float):
        return f"{value:g}"
    return "" if value is None else str(value)


def list_edits(seen: Fields, submitted: Fields) -> dict[str, Any]:
    names = {**seen, **submitted}
    return {name: submitted.get(name) for name in names if submitted.get(name) != seen.get(name)}


def merge_edits(
    *,
    stored: Fields,
    seen: Fields,
    submitted: Fields,
    replaces_conflicts: bool,
    error_code: StrEnum,
) -> dict[str, Any]:
    """Return `stored` with the fields in which `submitted` differs from `seen`.

    Such a field is a conflict when `stored` holds a third value. The error's `params` are the
    stored values of the conflicts.
    """
    edits = list_edits(seen, submitted)
    conflicts = {
        name: format_value(stored.get(name))
        for name, value in edits.items()
        if stored.get(name) not in (seen.get(name), value)
    }
    if conflicts and not replaces_conflicts:
        raise ConflictError(
            error_code, f"{sorted(conflicts)} differ from their seen values", params=conflicts
        )
    return {**stored, **edits}
