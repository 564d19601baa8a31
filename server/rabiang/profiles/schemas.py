from pydantic import Field

from rabiang.accounts.models import Language
from rabiang.accounts.schemas import NewPassword, TypedPassword
from rabiang.core.schemas import ApiModel, Title
from rabiang.schools.schemas import HomeroomSummary


class AccountUpdate(ApiModel):
    """An absent field stays as it is."""

    display_name: Title | None = None
    language: Language | None = None


class PasswordChange(ApiModel):
    current_password: TypedPassword
    new_password: NewPassword


class OwnProfile(ApiModel):
    photo_url: str | None
    student_code: str | None
    school_code: str | None
    homeroom: HomeroomSummary | None
    roll_number: int | None
    is_last_admin: bool = Field(description="The last admin cannot leave")
