"""The catalogue of API errors. The app translates each `ErrorCode` into its own text."""

from enum import StrEnum
from typing import Self

from pydantic import JsonValue

from berm.schemas import ResponseModel


class ErrorCode(StrEnum):
    http_status: int

    def __new__(cls, code: str, http_status: int = 500) -> Self:
        member = str.__new__(cls, code)
        member._value_ = code
        member.http_status = http_status
        return member

    # General
    BAD_REQUEST = "bad_request", 400
    UNAUTHENTICATED = "unauthenticated", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    RATE_LIMITED = "rate_limited", 429
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Accounts
    MEMBERSHIP_REQUIRED = "membership_required", 403
    CODE_INCORRECT = "code_incorrect", 401
    CODE_EXPIRED = "code_expired", 401
    PASSKEY_INVALID = "passkey_invalid", 400
    PASSKEY_UNKNOWN = "passkey_unknown", 401
    PASSKEY_LIMIT_REACHED = "passkey_limit_reached", 409
    ORGANISATION_DELETION_UNCONFIRMED = "organisation_deletion_unconfirmed", 409
    ALREADY_MEMBER = "already_member", 409

    # Team
    LAST_ADMIN = "last_admin", 409
    MEMBER_DISABLED = "member_disabled", 409
    INVITATION_NOT_FOUND = "invitation_not_found", 404
    INVITATION_EXPIRED = "invitation_expired", 410
    INVITATION_USED = "invitation_used", 410

    # Reports
    STATUS_CONFLICT = "status_conflict", 409
    REPORT_LOCKED = "report_locked", 422
    PHOTO_LIMIT_REACHED = "photo_limit_reached", 422
    INVALID_IMAGE = "invalid_image", 422

    # Projects and positions
    PROJECT_CODE_TAKEN = "project_code_taken", 409
    LOCATION_SHARING_DISABLED = "location_sharing_disabled", 403

    # Exports and imports
    EXPORT_TOO_LARGE = "export_too_large", 422
    IMPORT_TOO_LARGE = "import_too_large", 413
    IMPORT_UNREADABLE = "import_unreadable", 422
    IMPORT_MALFORMED_ROW = "import_malformed_row", 422
    IMPORT_EMPTY = "import_empty", 422


class ErrorResponse(ResponseModel):
    """For `validation_failed`, `details.fields` maps each invalid field to its reason."""

    code: ErrorCode
    message: str
    details: dict[str, JsonValue]


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, JsonValue] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}

    def __reduce__(self) -> tuple[object, ...]:
        """Lets the error cross from a worker process."""
        return ApiError, (self.code, self.message, self.details)


class InvalidFieldError(ApiError):
    """A validation failure that the request schema cannot detect; `field` is its JSON name."""

    def __init__(self, field: str, reason: str) -> None:
        details: dict[str, JsonValue] = {"fields": {field: reason}}
        super().__init__(ErrorCode.VALIDATION_FAILED, f"{field}: {reason}", details)
