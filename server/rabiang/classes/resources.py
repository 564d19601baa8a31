from uuid import UUID

from sqlalchemy import delete, func, select

from rabiang.classes.access import get_class_access, get_editable_class
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import ClassResource
from rabiang.classes.schemas import ClassResourceLink, ClassResourceSave
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

MAX_RESOURCE_COUNT = 50


async def list_resources(
    uow: UnitOfWork, caller: Caller, class_id: UUID
) -> list[ClassResourceLink]:
    await get_class_access(uow, caller, class_id)
    resources = await uow.session.scalars(
        select(ClassResource)
        .where(ClassResource.class_id == class_id)
        .order_by(ClassResource.created_at, ClassResource.id)
    )
    return [ClassResourceLink.model_validate(resource) for resource in resources]


async def require_resource_capacity(uow: UnitOfWork, class_id: UUID) -> None:
    result = await uow.session.execute(
        select(func.count()).where(ClassResource.class_id == class_id)
    )
    if result.scalar_one() >= MAX_RESOURCE_COUNT:
        raise ConflictError(
            ClassErrorCode.CLASS_RESOURCE_LIMIT,
            f"class_id={class_id} has {MAX_RESOURCE_COUNT} resources",
            params={"limit": str(MAX_RESOURCE_COUNT)},
        )


async def save_resource(
    uow: UnitOfWork, caller: Caller, class_id: UUID, resource_id: UUID, request: ClassResourceSave
) -> None:
    await get_editable_class(uow, caller, class_id)
    resource = await uow.session.get(ClassResource, resource_id)
    if resource is None:
        await require_resource_capacity(uow, class_id)
        resource = ClassResource(id=resource_id, class_id=class_id, created_at=uow.now)
        uow.session.add(resource)
    elif resource.class_id != class_id:
        raise NotFoundError(f"resource_id={resource_id} not found")
    resource.title = request.title
    resource.url = request.url


async def delete_resource(
    uow: UnitOfWork, caller: Caller, class_id: UUID, resource_id: UUID
) -> None:
    await get_editable_class(uow, caller, class_id)
    await uow.session.execute(
        delete(ClassResource).where(
            ClassResource.id == resource_id, ClassResource.class_id == class_id
        )
    )
