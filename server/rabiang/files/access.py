import hmac
from uuid import UUID

from sqlalchemy import and_, or_, select

from rabiang.core.errors import ForbiddenError, NotFoundError
from rabiang.core.file_urls import sign_file_access
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.files.schemas import FileAccessQuery
from rabiang.organisations.models import Membership, MembershipStatus


async def get_readable_file(
    uow: UnitOfWork, user_id: UUID, file_id: UUID, query: FileAccessQuery
) -> StoredFile:
    """Allow the owner, or the holder of a signed URL, while that membership is active."""
    grants = [and_(StoredFile.owner_id == user_id, Membership.org_id == StoredFile.org_id)]
    if query.membership_id:
        expected_signature = sign_file_access(uow.runtime.secret_key, file_id, query.membership_id)
        if hmac.compare_digest(query.signature, expected_signature):
            grants.append(Membership.id == query.membership_id)
    result = await uow.session.execute(
        select(StoredFile, Membership.status)
        .join(Membership, and_(Membership.user_id == user_id, or_(*grants)))
        .where(StoredFile.id == file_id)
    )
    rows = result.all()
    if not rows:
        raise NotFoundError(f"file_id={file_id} not found")
    if all(row.status is not MembershipStatus.ACTIVE for row in rows):
        raise ForbiddenError(f"the membership that grants file_id={file_id} is not active")
    file: StoredFile = rows[0].StoredFile
    return file
