"""Finds parties by name and phone, and plans the missing ones."""

import re
import uuid
from collections import defaultdict
from dataclasses import asdict, dataclass

from sqlalchemy import select

from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.imports.fields import Field
from liwan.imports.rows import Row
from liwan.imports.text import fold_text
from liwan.parties.models import Party, PartyKind
from liwan.parties.schemas import PartyUpdate
from liwan.parties.service import update_party

# A Gulf number without its country code and trunk prefix has at least this many digits.
LOCAL_PHONE_DIGIT_COUNT = 8
COMPANY_NAME_PATTERN = re.compile(
    r"\b(شركه|موسسه|مجموعه|مكتب|co|company|est|group|llc|l\.l\.c|ltd|trading|wll|w\.l\.l)\b"
)


@dataclass
class IndexedParty:
    id: uuid.UUID
    name: str
    kind: PartyKind
    phone: str | None


def get_local_digits(phone: str | None) -> str:
    return re.sub(r"\D", "", phone or "")[-LOCAL_PHONE_DIGIT_COUNT:]


class PartyIndex:
    """Two parties with one name are different if they have different phones."""

    def __init__(self, context: CompanyContext) -> None:
        self.context = context
        self.parties_by_name: dict[str, dict[str, list[IndexedParty]]] = defaultdict(dict)
        self.new_parties: dict[uuid.UUID, IndexedParty] = {}
        self.added_phones: dict[uuid.UUID, str] = {}

    async def load(self) -> None:
        statement = select(Party.id, Party.name, Party.kind, Party.phone)
        rows = await self.context.session.execute(
            statement.filter_by(company_id=self.context.company.id)
        )
        for row in rows:
            self.index_party(IndexedParty(*row))

    def index_party(self, party: IndexedParty) -> None:
        parties_by_phone = self.parties_by_name[fold_text(party.name)]
        parties_by_phone.setdefault(get_local_digits(party.phone), []).append(party)

    def resolve_party_id(
        self, row: Row, field: Field, name: str, phone: str | None = None
    ) -> uuid.UUID | None:
        parties_by_phone = self.parties_by_name[fold_text(name)]
        if phone:
            matches = parties_by_phone.get(get_local_digits(phone)) or parties_by_phone.get("", [])
        else:
            matches = [party for parties in parties_by_phone.values() for party in parties]
        if len(matches) > 1:
            row.add_error(field, "ambiguous_party")
            return None
        if not matches:
            return self.add_party(name, phone)

        [party] = matches
        if phone and party.phone is None:
            party.phone = phone
            parties_by_phone[get_local_digits(phone)] = parties_by_phone.pop("")
            if party.id not in self.new_parties:
                self.context.check_permission("parties", "edit")
                self.added_phones[party.id] = phone
        return party.id

    def add_party(self, name: str, phone: str | None) -> uuid.UUID:
        kind: PartyKind = "company" if COMPANY_NAME_PATTERN.search(fold_text(name)) else "person"
        party = IndexedParty(uuid.uuid4(), name, kind, phone)
        self.new_parties[party.id] = party
        self.index_party(party)
        return party.id

    async def write(self) -> None:
        await insert_rows(self.context, Party, list(map(asdict, self.new_parties.values())))
        for party_id, phone in self.added_phones.items():
            await update_party(self.context, party_id, PartyUpdate(phone=phone))
