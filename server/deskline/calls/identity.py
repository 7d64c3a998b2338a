from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from deskline.directory.models import User


class Identity(BaseModel):
    """How a party appears to others. A `number` of None is withheld."""

    model_config = ConfigDict(frozen=True)

    number: str | None = None
    name: str | None = None
    user_id: UUID | None = None

    @classmethod
    def from_user(cls, user: User) -> "Identity":
        return cls(number=user.extension, name=user.name, user_id=user.id)


class IdentityType(TypeDecorator[Identity]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: Identity | None, dialect: Dialect) -> object:
        return value and value.model_dump(mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> Identity:
        return Identity.model_validate(value)
