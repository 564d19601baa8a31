from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.errors import AccountErrorCode
from rabiang.accounts.models import User, build_name_columns
from rabiang.accounts.passwords import hash_password
from rabiang.accounts.schemas import SessionGrant, SignUpRequest
from rabiang.accounts.sessions import start_session
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork


async def create_account(uow: UnitOfWork, request: SignUpRequest) -> SessionGrant:
    password_hash = await hash_password(uow, request.password)
    user_id = await uow.session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=password_hash,
            language=request.language,
            created_at=uow.now,
            **build_name_columns(request.display_name),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    if user_id is None:
        raise ConflictError(AccountErrorCode.EMAIL_TAKEN, "email has an account", field="email")
    return start_session(uow, user_id, request.device_id)
