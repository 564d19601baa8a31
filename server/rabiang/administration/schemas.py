from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.accounts.schemas import Email
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, Title
from rabiang.organisations.models import OrganisationType, Role
from rabiang.organisations.schemas import Member
from rabiang.schools.schemas import HomeroomSummary, LoginState


class DirectoryQuery(PageQuery):
    search: SearchText = Field(default="", description="Part of a name, student ID or e-mail")
    role: Role | None = None
    homeroom_id: UUID | None = None
    is_former: bool = Field(default=False, description="List removed and graduated school logins")


class DirectoryEntry(Member):
    email: str | None
    student_code: str | None
    homeroom: HomeroomSummary | None
    roll_number: int | None
    login_state: LoginState
    is_former: bool


class DirectoryAction(StrEnum):
    CHANGE_ROLE = "changeRole"
    EDIT_STUDENT = "editStudent"
    RESET_LOGIN = "resetLogin"
    REMOVE = "remove"
    RESTORE = "restore"
    DELETE_LOGIN = "deleteLogin"


class ActivationCodeRecord(ApiModel):
    issuer_name: str
    issued_at: datetime


class DirectoryDetail(DirectoryEntry):
    last_activation_code: ActivationCodeRecord | None
    assignable_roles: list[Role]
    allowed_actions: list[DirectoryAction]


class RoleChange(ApiModel):
    role: Role


class OrganisationUpdate(ApiModel):
    name: Title
    time_zone: str = Field(max_length=100)


class OrganisationSettings(ApiModel):
    school_code: str | None
    assignable_roles: list[Role]
    time_zones: list[str]


class StaffInvitationCreate(ApiModel):
    emails: list[Email] = Field(min_length=1, max_length=200)
    role: Role


class StaffInvitationResult(ApiModel):
    sent_count: int
    existing_member_count: int


class StaffInvitationItem(ApiModel):
    id: UUID
    email: str
    role: Role
    expires_at: datetime
    is_expired: bool


class StaffInvitationToken(ApiModel):
    token: str = Field(max_length=200)


class StaffInvitationPreview(ApiModel):
    organisation_name: str
    organisation_type: OrganisationType
    role: Role


class SetupStepKind(StrEnum):
    IMPORT_ROSTER = "importRoster"
    INVITE_STAFF = "inviteStaff"
    ASSIGN_TEACHERS = "assignTeachers"
    PRINT_SLIPS = "printSlips"
    ADD_LOGO = "addLogo"


class SetupStep(ApiModel):
    kind: SetupStepKind
    is_done: bool


class SetupChecklist(ApiModel):
    steps: list[SetupStep]
