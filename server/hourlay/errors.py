"""The errors that services raise. `error_handlers` turns each into a response."""

from hourlay.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError]


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, fields: list[FieldError] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields or []


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_type} {record_id} does not exist.")


class ConflictError(ApiError):
    status_code = 409


class IdConflictError(ConflictError):
    """A create call's client-generated id is that of a record which is not the caller's."""

    def __init__(self, record_id: object) -> None:
        super().__init__("id_conflict", f"id {record_id} belongs to another record.")


class TooLargeError(ApiError):
    status_code = 413


class InvalidFieldError(ApiError):
    """One invalid request field. `field` is its camelCase name."""

    status_code = 422

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(code, message, [FieldError(field=field, code=code, message=message)])
        self.field = field


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
