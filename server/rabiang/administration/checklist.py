from sqlalchemy import ColumnElement, exists, or_, select

from rabiang.administration.models import StaffInvitation
from rabiang.administration.schemas import SetupChecklist, SetupStep, SetupStepKind
from rabiang.administration.settings import get_editable_organisation
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
)
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import ActivationCode, Enrolment, Homeroom


def build_step_conditions(caller: Caller) -> dict[SetupStepKind, ColumnElement[bool]]:
    org_id = caller.org_id
    has_colleague = exists().where(
        Membership.org_id == org_id,
        Membership.user_id != caller.user_id,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.role != Role.STUDENT,
    )
    has_invited = or_(has_colleague, exists().where(StaffInvitation.org_id == org_id))
    if caller.org_type is OrganisationType.WORK:
        return {
            SetupStepKind.INVITE_STAFF: has_invited,
            SetupStepKind.ADD_LOGO: Organisation.logo_file_id.is_not(None),
        }
    return {
        SetupStepKind.IMPORT_ROSTER: exists().where(Enrolment.org_id == org_id),
        SetupStepKind.INVITE_STAFF: has_invited,
        SetupStepKind.ASSIGN_TEACHERS: exists().where(
            Homeroom.org_id == org_id, Homeroom.teacher_id.is_not(None)
        ),
        SetupStepKind.PRINT_SLIPS: exists().where(ActivationCode.org_id == org_id),
    }


async def get_setup_checklist(uow: UnitOfWork, caller: Caller) -> SetupChecklist | None:
    """Return None for anyone but an admin, and once the checklist is complete or dismissed."""
    if not caller.has_permission(Permission.MANAGE_ORGANISATION):
        return None
    conditions = build_step_conditions(caller)
    result = await uow.session.execute(
        select(*conditions.values()).where(
            Organisation.id == caller.org_id, Organisation.checklist_dismissed_at.is_(None)
        )
    )
    row = result.one_or_none()
    if row is None or all(row):
        return None
    steps = zip(conditions, row, strict=True)
    return SetupChecklist(steps=[SetupStep(kind=kind, is_done=is_done) for kind, is_done in steps])


async def dismiss_setup_checklist(uow: UnitOfWork, caller: Caller) -> None:
    organisation = await get_editable_organisation(uow, caller)
    organisation.checklist_dismissed_at = uow.now
