from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from rabiang.accounts.models import Language
from rabiang.core.schemas import ApiModel, Title

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=200)]
TypedPassword = Annotated[str, Field(min_length=1, max_length=200)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: Title
    language: Language = Language.THAI
    device_id: UUID | None = None


class LoginRequest(ApiModel):
    email: Email
    password: TypedPassword
    device_id: UUID | None = None


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    token: str = Field(max_length=200)
    password: NewPassword
    device_id: UUID | None = None


class SessionGrant(ApiModel):
    access_token: str
    user_id: UUID


class Account(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    language: Language
    created_at: datetime
