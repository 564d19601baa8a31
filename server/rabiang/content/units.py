"""A unit is the items of one organisation that share a level, area, subject and unit name."""

import re

from sqlalchemy import ColumnElement, and_, func, select

from rabiang.content.models import ContentItem
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork

NUMBER = re.compile(r"\d+")
PADDED_NUMBER_LENGTH = 6


def build_unit_sort_key(subject: str, unit: str) -> str:
    """Numbers are padded, so that "Unit 2" sorts before "Unit 10"."""
    folded = f"{fold_for_search(subject)} / {fold_for_search(unit)}"
    return NUMBER.sub(lambda match: match[0].zfill(PADDED_NUMBER_LENGTH), folded)


def build_same_area_filter(item: ContentItem) -> ColumnElement[bool]:
    return and_(
        ContentItem.org_id == item.org_id,
        ContentItem.level == item.level,
        ContentItem.learning_area == item.learning_area,
    )


def build_same_unit_filter(item: ContentItem) -> ColumnElement[bool]:
    return and_(build_same_area_filter(item), ContentItem.unit_sort_key == item.unit_sort_key)


async def get_next_position(uow: UnitOfWork, item: ContentItem) -> int:
    last_position = await uow.session.scalar(
        select(func.max(ContentItem.position)).where(
            build_same_unit_filter(item), ContentItem.id != item.id
        )
    )
    return 0 if last_position is None else last_position + 1
