from sqlalchemy import Date, cast, exists, func, tuple_, update
from sqlalchemy.orm import aliased

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.models import Organisation
from rabiang.organisations.people import list_member_ids_with
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Term


async def remind_admins_of_ended_terms(uow: UnitOfWork) -> None:
    """Remind once, when the current term's last day has passed in the school's time zone."""
    later_term = aliased(Term)
    has_later_term = exists().where(
        later_term.org_id == Term.org_id,
        tuple_(later_term.academic_year, later_term.number)
        > tuple_(Term.academic_year, Term.number),
    )
    terms = await uow.session.scalars(
        update(Term)
        .where(
            Organisation.id == Term.org_id,
            Term.end_reminded_at.is_(None),
            Term.ends_on < cast(func.timezone(Organisation.time_zone, uow.now), Date),
            ~has_later_term,
        )
        .values(end_reminded_at=uow.now)
        .returning(Term)
    )
    for term in terms.all():
        content = NotificationContent(
            NotificationCategory.ORGANISATION,
            title_th="จบภาคเรียนแล้ว เริ่มภาคเรียนถัดไปได้เลย",
            title_en="The term has ended. You can start the next one.",
            body=term.label,
            path="rollover",
        )
        admin_ids = await list_member_ids_with(uow, term.org_id, Permission.MANAGE_ORGANISATION)
        await notify_members(uow, term.org_id, admin_ids, content)


SWEEPS = [remind_admins_of_ended_terms]
