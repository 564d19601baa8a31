from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.domains import import_domain_modules
from rabiang.files.service import delete_files, load_file_refs, pick_file_refs
from rabiang.moderation.errors import ModerationErrorCode
from rabiang.moderation.models import (
    ModerationReason,
    ModerationReport,
    ModerationStatus,
    ModerationTargetKind,
)
from rabiang.moderation.schemas import ModerationReportQuery, ModerationReportSummary
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, Role
from rabiang.organisations.people import load_people
from rabiang.organisations.permissions import Permission

REPORT_NOTIFICATION = NotificationContent(
    category=NotificationCategory.ORGANISATION,
    title_th="มีรายงานเนื้อหารอตรวจสอบ",
    title_en="A report is waiting for review",
    body="",
    path="moderation",
)

REPORT_PAGES = PagedStatement(
    select(ModerationReport.__table__).where(
        ModerationReport.org_id == bindparam("org_id"),
        (ModerationReport.status == ModerationStatus.OPEN) == bindparam("is_open"),
    ),
    [ModerationReport.created_at, ModerationReport.id],
    descending=True,
)


@dataclass(frozen=True, slots=True)
class ReportTarget:
    """A message, thread or comment, as its own domain describes it."""

    target_kind: ModerationTargetKind
    target_id: UUID
    author_id: UUID
    text: str
    file_ids: list[UUID]


def build_open_report_filter(
    caller: Caller, target_kind: ModerationTargetKind, target_id: UUID
) -> ColumnElement[bool]:
    return and_(
        ModerationReport.org_id == caller.org_id,
        ModerationReport.target_kind == target_kind,
        ModerationReport.target_id == target_id,
        ModerationReport.status == ModerationStatus.OPEN,
    )


async def has_open_report(
    uow: UnitOfWork, caller: Caller, target_kind: ModerationTargetKind, target_id: UUID
) -> bool:
    is_open = build_open_report_filter(caller, target_kind, target_id)
    return bool(await uow.session.scalar(select(exists().where(is_open))))


async def close_reports(
    uow: UnitOfWork,
    caller: Caller,
    target_kind: ModerationTargetKind,
    target_id: UUID,
    status: ModerationStatus,
) -> None:
    is_open = build_open_report_filter(caller, target_kind, target_id)
    await uow.session.execute(update(ModerationReport).where(is_open).values(status=status))


async def create_report(
    uow: UnitOfWork, caller: Caller, target: ReportTarget, reason: ModerationReason
) -> None:
    """`caller` must be allowed to read `target`. Repeating an open report changes nothing."""
    if target.author_id == caller.user_id:
        raise ConflictError(
            ModerationErrorCode.CANNOT_REPORT_OWN_CONTENT, "author_id is the caller's"
        )
    report_id = await uow.session.scalar(
        insert(ModerationReport)
        .values(
            **asdict(target),
            org_id=caller.org_id,
            reporter_id=caller.user_id,
            reason=reason,
            status=ModerationStatus.OPEN,
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(ModerationReport.id)
    )
    if report_id:
        admin_ids = await uow.session.scalars(
            select(Membership.user_id).filter_by(org_id=caller.org_id, role=Role.ADMIN)
        )
        await notify_members(uow, caller.org_id, admin_ids, REPORT_NOTIFICATION)


async def clean_up_deleted_target(uow: UnitOfWork, caller: Caller, target: ReportTarget) -> None:
    """Close the reports and delete the files of a `target` that `caller` has deleted.

    When the author deletes it, its open reports and their files stay for a moderator.
    """
    if caller.has_permission(Permission.MODERATE):
        await close_reports(
            uow, caller, target.target_kind, target.target_id, ModerationStatus.REMOVED
        )
    elif await has_open_report(uow, caller, target.target_kind, target.target_id):
        return
    await delete_files(uow, target.file_ids)


async def get_report(uow: UnitOfWork, caller: Caller, report_id: UUID) -> ModerationReport:
    caller.require_permission(Permission.MODERATE)
    report = await uow.session.get(ModerationReport, report_id)
    if report is None or report.org_id != caller.org_id:
        raise NotFoundError(f"report_id={report_id} not found")
    return report


async def remove_reported_content(uow: UnitOfWork, caller: Caller, report_id: UUID) -> None:
    """Delete the target, if it still exists, through `REMOVERS` in its domain's `removal`."""
    report = await get_report(uow, caller, report_id)
    if report.status is not ModerationStatus.OPEN:
        return
    for module in import_domain_modules("removal"):
        if remove_target := module.REMOVERS.get(report.target_kind):
            await remove_target(uow, caller, report.target_id)
    await close_reports(uow, caller, report.target_kind, report.target_id, ModerationStatus.REMOVED)
    await delete_files(uow, report.file_ids)


async def dismiss_report(uow: UnitOfWork, caller: Caller, report_id: UUID) -> None:
    """Dismiss every open report of the same target."""
    report = await get_report(uow, caller, report_id)
    if report.status is not ModerationStatus.OPEN:
        return
    await close_reports(
        uow, caller, report.target_kind, report.target_id, ModerationStatus.DISMISSED
    )


async def list_reports(
    uow: UnitOfWork, caller: Caller, query: ModerationReportQuery
) -> Page[ModerationReportSummary]:
    caller.require_permission(Permission.MODERATE)
    reports, next_cursor = await REPORT_PAGES.fetch_page(
        uow.session, query, org_id=caller.org_id, is_open=query.is_open
    )
    user_ids = [user_id for report in reports for user_id in (report.author_id, report.reporter_id)]
    people = await load_people(uow, caller, user_ids)
    file_ids = [file_id for report in reports for file_id in report.file_ids]
    file_refs = await load_file_refs(uow, caller, file_ids)
    summaries = [
        ModerationReportSummary(
            id=report.id,
            target_kind=report.target_kind,
            target_id=report.target_id,
            author=people[report.author_id],
            text=report.text,
            files=pick_file_refs(file_refs, report.file_ids),
            reporter=people[report.reporter_id],
            reason=report.reason,
            status=report.status,
            created_at=report.created_at,
        )
        for report in reports
    ]
    return Page(items=summaries, next_cursor=next_cursor)
