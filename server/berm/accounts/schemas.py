from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from berm.access.permissions import Role
from berm.accounts.models import Language
from berm.limits import EMAIL_MAX_LENGTH, SIGN_IN_CODE_LENGTH
from berm.members.models import MemberStatus
from berm.organisations.schemas import Name, OrganisationResponse
from berm.schemas import NoNul, RequestModel, ResponseModel, constrain_text

TOKEN_MAX_LENGTH = 1024


def normalise_email(email: str) -> str:
    # test_environment admits the reserved `.test` domain, which staging mail servers use.
    validated = validate_email(
        email, check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[str, constrain_text(1, EMAIL_MAX_LENGTH), AfterValidator(normalise_email)]
Token = Annotated[str, constrain_text(1, TOKEN_MAX_LENGTH), NoNul]


class CodeRequest(RequestModel):
    email: EmailAddress
    language: Language | None = Field(
        default=None, description="Of the e-mail. Defaults to the account's language, then English."
    )


class VerifyCodeRequest(RequestModel):
    email: EmailAddress
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$")
    ]


class RefreshRequest(RequestModel):
    refresh_token: Token


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class CurrentUserResponse(ResponseModel):
    id: UUID
    auth_id: UUID
    org_id: UUID
    email: str
    display_name: str
    role: Role
    status: MemberStatus
    share_location: bool
    notify_on_assignment: bool
    notify_on_comment: bool
    created_at: datetime


class PendingInvitationResponse(ResponseModel):
    id: UUID
    organisation_name: str
    role: Role


class MeResponse(ResponseModel):
    email: str
    language: Language
    user: CurrentUserResponse | None
    organisation: OrganisationResponse | None
    invitations: list[PendingInvitationResponse]
    disabled_organisation_name: str | None = Field(
        description="Set when `user` is null and an organisation has disabled this account."
    )


class UpdateMeRequest(RequestModel):
    """Omitted and null fields are unchanged. All but `language` need a membership."""

    language: Language | None = None
    display_name: Name | None = None
    share_location: bool | None = None
    notify_on_assignment: bool | None = None
    notify_on_comment: bool | None = None


class PushTokenRequest(RequestModel):
    token: Token
