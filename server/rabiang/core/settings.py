from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_FRAGMENTS = ("change", "example", "placeholder", "secret", "development")


class Settings(BaseSettings):
    """Environment variables. docs/configuration.md describes each one."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    secret_key: SecretStr
    public_url: str
    storage_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")
    requests_per_minute: int = Field(default=1_200, ge=1)
    cors_origins: list[str] = []
    password_hash_rounds: int = Field(default=12, ge=4)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    janus_url: str | None = None
    janus_secret: SecretStr = SecretStr("")
    turn_urls: list[str] = []
    turn_secret: SecretStr = SecretStr("")

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(fragment in value.lower() for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters and not a "
                "placeholder; generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def require_file_storage(self) -> Self:
        if not self.s3_bucket and not self.storage_directory:
            raise ValueError("STORAGE_DIRECTORY is required unless S3_BUCKET is set")
        if self.s3_bucket and not (self.s3_access_key_id and self.s3_secret_access_key):
            raise ValueError("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
        return self
