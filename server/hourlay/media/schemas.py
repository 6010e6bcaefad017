from uuid import UUID

from hourlay.schemas import ApiModel


class Upload(ApiModel):
    key: UUID
