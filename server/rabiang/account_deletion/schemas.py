from pydantic import Field

from rabiang.accounts.schemas import TypedPassword
from rabiang.core.schemas import ApiModel


class AccountDeletionRequest(ApiModel):
    current_password: TypedPassword


class AccountDeletionPreview(ApiModel):
    blocking_organisation_names: list[str] = Field(
        description="Deletion is refused until each of these has another admin"
    )
