import uuid

from liwan.core.paging import SearchQuery
from liwan.core.schemas import (
    Input,
    Name,
    OptionalEmail,
    OptionalIdentifier,
    OptionalPhone,
    Schema,
    Update,
)
from liwan.parties.models import PartyKind


class PartyInput(Input):
    name: Name
    kind: PartyKind
    phone: OptionalPhone = None
    email: OptionalEmail = None
    id_number: OptionalIdentifier = None


class PartyUpdate(Update):
    name: Name | None = None
    kind: PartyKind | None = None
    phone: OptionalPhone = None
    email: OptionalEmail = None
    id_number: OptionalIdentifier = None


class PartyQuery(SearchQuery):
    kind: PartyKind | None = None


class PartyResponse(Schema):
    id: uuid.UUID
    name: str
    kind: PartyKind
    phone: str | None
    email: str | None
    id_number: str | None
    version: int
