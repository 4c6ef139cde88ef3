"""Configuration, read from the environment."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyHttpUrl, AnyUrl, Field, PostgresDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_DISTINCT_SECRET_CHARACTERS = 12

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    smtp_url: AnyUrl
    mail_from: str
    media_directory: Path
    celery_broker_url: str | None = None
    push_relay_url: AnyHttpUrl | None = None
    # Per hour. A whole crew may sign in from one depot's network.
    sign_in_requests_per_ip: int = Field(default=300, gt=0)
    # The app's iOS bundle identifier and Android package name.
    app_id: str = "com.berm.app"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[Sha256Fingerprint] = []
    # Origins of web clients that may use passkeys.
    passkey_web_origins: list[str] = []

    @property
    def broker_url(self) -> str:
        database_url = self.sqlalchemy_url.render_as_string(hide_password=False)
        return self.celery_broker_url or f"sqla+{database_url}"

    @field_validator("jwt_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("JWT_SECRET must be random; generate it with `openssl rand -hex 32`")
        return secret
