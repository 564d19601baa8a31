from functools import cache
from zoneinfo import available_timezones

from fastapi import UploadFile

from rabiang.administration.errors import AdministrationErrorCode
from rabiang.administration.memberships import ASSIGNABLE_ROLES
from rabiang.administration.schemas import OrganisationSettings, OrganisationUpdate
from rabiang.core.errors import InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.members import emit_membership_change
from rabiang.organisations.models import Membership, Organisation, OrganisationType
from rabiang.organisations.people import list_member_ids_with
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import JoinedOrganisation
from rabiang.organisations.service import (
    INVITE_CODE_LENGTH,
    build_joined_organisation,
    generate_code,
    lock_organisation,
)
from rabiang.profiles.pictures import replace_picture
from rabiang.schools.activation_codes import get_school_code

# The other names in the time zone database are aliases and fixed offsets.
TIME_ZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


@cache
def list_time_zones() -> list[str]:
    return sorted(name for name in available_timezones() if name.startswith(TIME_ZONE_AREAS))


async def get_settings(uow: UnitOfWork, caller: Caller) -> OrganisationSettings:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    is_school = caller.org_type is OrganisationType.SCHOOL
    return OrganisationSettings(
        school_code=await get_school_code(uow, caller.org_id) if is_school else None,
        assignable_roles=ASSIGNABLE_ROLES[caller.org_type],
        time_zones=list_time_zones(),
    )


async def get_editable_organisation(uow: UnitOfWork, caller: Caller) -> Organisation:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    return await lock_organisation(uow, caller.org_id)


async def build_reply(
    uow: UnitOfWork, caller: Caller, organisation: Organisation
) -> JoinedOrganisation:
    membership = await uow.session.get_one(Membership, caller.membership_id)
    return build_joined_organisation(uow, organisation, membership)


async def update_organisation(
    uow: UnitOfWork, caller: Caller, request: OrganisationUpdate
) -> JoinedOrganisation:
    organisation = await get_editable_organisation(uow, caller)
    if request.time_zone not in list_time_zones():
        raise InvalidInputError(
            AdministrationErrorCode.TIME_ZONE_UNKNOWN,
            f"time_zone={request.time_zone} is not an Area/City name",
            field="timeZone",
        )
    organisation.name = request.name
    organisation.time_zone = request.time_zone
    return await build_reply(uow, caller, organisation)


async def replace_logo(
    uow: UnitOfWork, caller: Caller, upload: UploadFile | None
) -> JoinedOrganisation:
    organisation = await get_editable_organisation(uow, caller)
    old_file_id = organisation.logo_file_id
    organisation.logo_file_id = await replace_picture(uow, caller, old_file_id, upload)
    return await build_reply(uow, caller, organisation)


async def rotate_invite_code(uow: UnitOfWork, caller: Caller) -> JoinedOrganisation:
    organisation = await get_editable_organisation(uow, caller)
    organisation.invite_code = generate_code(INVITE_CODE_LENGTH)
    # Approvers' phones show the code, and refresh it on this event.
    approver_ids = await list_member_ids_with(uow, caller.org_id, Permission.APPROVE_JOINERS)
    emit_membership_change(uow, caller.org_id, approver_ids)
    return await build_reply(uow, caller, organisation)
