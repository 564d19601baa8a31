import re
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import Language
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.exports import CellValue
from rabiang.forms.access import build_visible_response_filter, get_template
from rabiang.forms.models import FormResponse, FormResponseStatus, FormTemplate
from rabiang.forms.schemas import FormFieldType
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import load_people

HEADINGS = {
    Language.THAI: ["ชื่อ", "ส่งเมื่อ", "สถานะ", "ผู้พิจารณา", "ความเห็น"],
    Language.ENGLISH: ["Name", "Submitted", "Status", "Decided by", "Comment"],
}
STATUS_LABELS = {
    FormResponseStatus.SUBMITTED: {Language.THAI: "รออนุมัติ", Language.ENGLISH: "Waiting"},
    FormResponseStatus.APPROVED: {Language.THAI: "อนุมัติ", Language.ENGLISH: "Approved"},
    FormResponseStatus.REJECTED: {Language.THAI: "ไม่อนุมัติ", Language.ENGLISH: "Rejected"},
}
SIGNED_LABELS = {Language.THAI: "ลงนามแล้ว", Language.ENGLISH: "Signed"}
# A spreadsheet number drops leading zeros and keeps 15 digits, so any other answer stays text.
LOSSLESS_NUMBER = re.compile(r"-?(?!0\d)[\d.]{1,15}")

# (id, label, type). A field that was relabelled is a different question, with its own column.
ColumnKey = tuple[str, str, str]


def list_column_keys(record: FormTemplate | FormResponse) -> list[ColumnKey]:
    return [(field["id"], field["label"], field["type"]) for field in record.fields]


def build_answer_cell(response: FormResponse, key: ColumnKey, language: Language) -> CellValue:
    field_id, _, field_type = key
    if field_type == FormFieldType.SIGNATURE:
        return SIGNED_LABELS[language] if response.signature_file_id else None
    answer = response.answers.get(field_id)
    if answer and field_type == FormFieldType.DATE:
        return date.fromisoformat(answer)
    if answer and field_type == FormFieldType.NUMBER and LOSSLESS_NUMBER.fullmatch(answer):
        return Decimal(answer)
    return answer


async def build_export_rows(
    uow: UnitOfWork, caller: Caller, template_id: UUID, language: Language
) -> list[list[CellValue]]:
    template = await get_template(uow, caller, template_id)
    result = await uow.session.scalars(
        select(FormResponse)
        .join(FormTemplate)
        .where(FormResponse.template_id == template_id, build_visible_response_filter(caller))
        .order_by(FormResponse.submitted_at, FormResponse.id)
    )
    responses = result.all()
    user_ids = [user_id for item in responses for user_id in (item.user_id, item.decided_by)]
    people = await load_people(uow, caller, filter(None, user_ids))
    answered_keys = [key for response in responses for key in list_column_keys(response)]
    column_keys = dict.fromkeys([*list_column_keys(template), *answered_keys])
    rows: list[list[CellValue]] = [[*HEADINGS[language], *(label for _, label, _ in column_keys)]]
    for response in responses:
        cells = {
            key: build_answer_cell(response, key, language) for key in list_column_keys(response)
        }
        rows.append(
            [
                people[response.user_id].display_name,
                response.submitted_at.astimezone(caller.time_zone).replace(tzinfo=None),
                STATUS_LABELS[response.status][language],
                people[response.decided_by].display_name if response.decided_by else None,
                response.decision_comment,
                *(cells.get(key) for key in column_keys),
            ]
        )
    return rows
