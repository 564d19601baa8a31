"""A gradebook's layout: the weights of its parts, and its score-only columns."""

from uuid import UUID

from sqlalchemy import delete, func, select

from rabiang.classes.access import get_editable_class, lock_class
from rabiang.core.errors import ConflictError, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.arithmetic import FULL_SCORE
from rabiang.gradebook.errors import GradebookErrorCode
from rabiang.gradebook.models import EnteredScore, GradeWeighting, ScoreColumn
from rabiang.gradebook.schemas import GradeWeights, ScoreColumnInput
from rabiang.organisations.caller import Caller

MAX_COLUMN_COUNT = 100


async def save_weights(
    uow: UnitOfWork, caller: Caller, class_id: UUID, weights: GradeWeights
) -> None:
    await get_editable_class(uow, caller, class_id)
    total = sum(dict(weights).values())
    if total != FULL_SCORE:
        raise InvalidInputError(
            GradebookErrorCode.WEIGHTS_TOTAL,
            f"the weights total {total}, expected {FULL_SCORE}",
            params={"total": str(total)},
        )
    await lock_class(uow, class_id)
    await uow.session.merge(GradeWeighting(class_id=class_id, **dict(weights)))


async def require_column_capacity(uow: UnitOfWork, class_id: UUID) -> None:
    statement = select(func.count()).where(ScoreColumn.class_id == class_id)
    if (await uow.session.scalars(statement)).one() >= MAX_COLUMN_COUNT:
        raise ConflictError(
            GradebookErrorCode.TOO_MANY_COLUMNS,
            f"class_id={class_id} has max_column_count={MAX_COLUMN_COUNT} columns",
            params={"maxColumns": str(MAX_COLUMN_COUNT)},
        )


async def require_scores_within(uow: UnitOfWork, column: ScoreColumn, max_score: int) -> None:
    highest_score = await uow.session.scalar(
        select(func.max(EnteredScore.score)).where(
            EnteredScore.class_id == column.class_id, EnteredScore.item_id == column.id
        )
    )
    if highest_score is not None and highest_score > max_score:
        raise ConflictError(
            GradebookErrorCode.MAX_SCORE_TOO_LOW,
            f"max_score={max_score} is below the entered score={highest_score}",
            field="maxScore",
            params={"score": f"{float(highest_score):g}"},
        )


async def save_column(
    uow: UnitOfWork, caller: Caller, class_id: UUID, column_id: UUID, values: ScoreColumnInput
) -> None:
    """Create the column with the app's `column_id`, or update it."""
    await get_editable_class(uow, caller, class_id)
    await lock_class(uow, class_id)
    column = await uow.session.get(ScoreColumn, column_id)
    if column is None:
        await require_column_capacity(uow, class_id)
        uow.session.add(
            ScoreColumn(id=column_id, class_id=class_id, created_at=uow.now, **dict(values))
        )
        return
    if column.class_id != class_id:
        raise NotFoundError(f"column_id={column_id} not found")
    await require_scores_within(uow, column, values.max_score)
    column.title, column.max_score, column.part = values.title, values.max_score, values.part


async def delete_column(uow: UnitOfWork, caller: Caller, class_id: UUID, column_id: UUID) -> None:
    await get_editable_class(uow, caller, class_id)
    await lock_class(uow, class_id)
    column = await uow.session.get(ScoreColumn, column_id)
    if column is None or column.class_id != class_id:
        raise NotFoundError(f"column_id={column_id} not found")
    await uow.session.delete(column)
    await uow.session.execute(
        delete(EnteredScore).where(
            EnteredScore.class_id == class_id, EnteredScore.item_id == column_id
        )
    )
