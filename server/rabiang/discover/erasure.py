from uuid import UUID

from sqlalchemy import delete, or_

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.models import Follow, Thread, ThreadComment, ThreadLike
from rabiang.files.service import delete_files


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    image_id_lists = await uow.session.scalars(
        delete(Thread).filter_by(author_id=user_id).returning(Thread.image_ids)
    )
    await delete_files(uow, [image_id for image_ids in image_id_lists for image_id in image_ids])
    await uow.session.execute(delete(ThreadComment).filter_by(author_id=user_id))
    await uow.session.execute(delete(ThreadLike).filter_by(user_id=user_id))
    await uow.session.execute(
        delete(Follow).where(or_(Follow.follower_id == user_id, Follow.followee_id == user_id))
    )
