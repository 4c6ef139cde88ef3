from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from berm.schemas import RequestModel, ResponseModel


class PasskeyOptionsResponse(ResponseModel):
    challenge_id: UUID
    options: dict[str, Any] = Field(description="WebAuthn options in their JSON form.")


class PasskeyCredentialRequest(RequestModel):
    challenge_id: UUID
    credential: dict[str, Any] = Field(description="A PublicKeyCredential in its JSON form.")


class PasskeyResponse(ResponseModel):
    id: UUID
    created_at: datetime
    last_used_at: datetime | None


class PasskeyListResponse(ResponseModel):
    items: list[PasskeyResponse]
