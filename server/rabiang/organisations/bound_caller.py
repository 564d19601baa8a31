from dataclasses import dataclass
from typing import ClassVar, Self
from uuid import UUID

from sqlalchemy import BindParameter, Uuid, bindparam

from rabiang.organisations.caller import Caller
from rabiang.organisations.models import OrganisationType, Role
from rabiang.organisations.permissions import Permission, get_permissions


@dataclass(frozen=True)
class BoundCaller:
    """Any caller with one role, whose ids are bound parameters.

    A statement that is built for it can be cached, and executed with `get_caller_parameters`.
    """

    user_id: ClassVar[BindParameter[UUID]] = bindparam("caller_id", type_=Uuid)
    org_id: ClassVar[BindParameter[UUID]] = bindparam("caller_org_id", type_=Uuid)

    role: Role
    org_type: OrganisationType

    @classmethod
    def for_role_of(cls, caller: Caller) -> Self:
        return cls(caller.role, caller.org_type)

    def has_permission(self, permission: Permission) -> bool:
        return permission in get_permissions(self.role, self.org_type)


AnyCaller = Caller | BoundCaller


def get_caller_parameters(caller: Caller) -> dict[str, UUID]:
    return {"caller_id": caller.user_id, "caller_org_id": caller.org_id}
