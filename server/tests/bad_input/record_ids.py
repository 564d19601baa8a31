"""Finds ids of existing records that suit a parameter, so that requests get past 404."""

from collections import defaultdict

from pydantic.alias_generators import to_snake
from sqlalchemy import Uuid, literal_column, select

from rabiang.core.database import Base

MAX_ROW_COUNT = 40


async def load_record_ids(engine):
    """Return ids by the last word of their table or column: `class`, `comment`, `student`."""
    ids_by_noun = defaultdict(dict)
    async with engine.connect() as connection:
        for table in Base.metadata.sorted_tables:
            for column in table.columns:
                if not isinstance(column.type, Uuid):
                    continue
                # The ids are random, but the physical row order is the same in each run.
                statement = select(column).where(column.is_not(None))
                ids = await connection.scalars(statement.order_by(literal_column("ctid")))
                noun = get_noun(table.name if column.name == "id" else column.name)
                distinct_ids = list(dict.fromkeys(map(str, ids)))[:MAX_ROW_COUNT]
                ids_by_noun[noun].update(dict.fromkeys(distinct_ids))
    return {noun: list(ids) for noun, ids in ids_by_noun.items() if ids}


def get_noun(name):
    """`classIds`, `class_id` and `classes` all give the same stem."""
    last_word = to_snake(name).removesuffix("_ids").removesuffix("_id").rpartition("_")[2]
    return last_word.rstrip("eisy")
