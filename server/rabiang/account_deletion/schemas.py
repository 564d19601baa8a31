from rabiang.accounts.schemas import TypedPassword
from rabiang.core.schemas import ApiModel


class AccountDeletionRequest(ApiModel):
    current_password: TypedPassword
