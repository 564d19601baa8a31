from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from rabiang.check_in.errors import CheckInErrorCode
from rabiang.check_in.geography import measure_distance_m
from rabiang.check_in.models import Zone
from rabiang.check_in.schemas import CheckInCreate, CheckInRules, CheckInZone
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

MAX_ACCURACY_M = 100


async def load_rules(uow: UnitOfWork, caller: Caller) -> CheckInRules:
    zone = await uow.session.get(Zone, caller.org_id)
    return CheckInRules(zone=zone, max_accuracy_m=MAX_ACCURACY_M)


async def save_zone(uow: UnitOfWork, caller: Caller, zone: CheckInZone) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    await uow.session.execute(
        insert(Zone)
        .values(org_id=caller.org_id, **dict(zone))
        .on_conflict_do_update(index_elements=[Zone.org_id], set_=dict(zone))
    )


async def delete_zone(uow: UnitOfWork, caller: Caller) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    await uow.session.execute(delete(Zone).where(Zone.org_id == caller.org_id))


def require_allowed_position(rules: CheckInRules, fix: CheckInCreate) -> None:
    if fix.accuracy_m > rules.max_accuracy_m:
        raise ConflictError(
            CheckInErrorCode.LOCATION_INACCURATE,
            f"accuracy_m={fix.accuracy_m} exceeds max_accuracy_m={rules.max_accuracy_m}",
        )
    if rules.zone and (distance_m := measure_distance_m(rules.zone, fix)) > rules.zone.radius_m:
        raise ConflictError(
            CheckInErrorCode.OUTSIDE_ALLOWED_AREA,
            f"distance_m={distance_m:.0f} exceeds radius_m={rules.zone.radius_m}",
        )
