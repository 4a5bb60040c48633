import datetime
import uuid

from pydantic import Field

from liwan.cheques.models import ChequeDirection
from liwan.core.money import Amount
from liwan.core.paging import PageQuery
from liwan.core.schemas import CalendarDate, Schema
from liwan.documents.reports import ExportQuery
from liwan.properties.models import UnitType
from liwan.rent.history import EventKind
from liwan.rent.models import PaymentMethod


class PortfolioFilter(Schema):
    building_id: uuid.UUID | None = None
    date_to: CalendarDate | None = Field(None, description="Default and latest: today.")

    def get_report_date(self, today: datetime.date) -> datetime.date:
        return min(self.date_to or today, today)


class PortfolioQuery(PortfolioFilter, PageQuery, ExportQuery):
    pass


class ChequesOnHandQuery(PageQuery, ExportQuery):
    direction: ChequeDirection = "in"
    date_from: CalendarDate | None = Field(None, description="The first due date.")
    date_to: CalendarDate | None = Field(None, description="The last due date.")


class StatementQuery(ExportQuery):
    contract_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = Field(None, description="Covers all leases of the tenant.")
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = Field(None, description="Default and latest: today.")


class AgeingAmounts(Schema):
    overdue_up_to_30: Amount
    overdue_up_to_60: Amount
    overdue_up_to_90: Amount
    overdue_over_90: Amount
    amount: Amount


class AgeingRow(AgeingAmounts):
    id: uuid.UUID = Field(description="The lease's id.")
    contract_number: int
    tenant_name: str
    building_name: str
    unit_code: str
    oldest_due_date: datetime.date


class AgeingTotals(AgeingAmounts):
    date: datetime.date
    lease_count: int


class RentRollRow(Schema):
    """A unit. The lease's fields are null while it is vacant."""

    id: uuid.UUID
    unit_code: str
    unit_type: UnitType
    building_id: uuid.UUID
    building_name: str
    contract_id: uuid.UUID | None
    contract_number: int | None
    tenant_name: str | None
    start_date: datetime.date | None
    end_date: datetime.date | None
    monthly_rent: Amount | None
    deposit_held: Amount | None
    balance: Amount | None


class RentRollTotals(Schema):
    date: datetime.date
    unit_count: int
    leased_unit_count: int
    monthly_rent: Amount


class TenantStatementRow(Schema):
    id: uuid.UUID
    date: datetime.date
    kind: EventKind
    contract_id: uuid.UUID
    contract_number: int
    receipt_number: int | None
    payment_method: PaymentMethod | None
    description: str | None
    balance_change: Amount
    deposit_change: Amount
    balance: Amount


class TenantStatement(Schema):
    """A positive balance is what the tenant owes."""

    tenant_name: str
    contract_number: int | None
    building_name: str | None
    unit_code: str | None
    date_from: datetime.date | None
    date_to: datetime.date
    opening_balance: Amount
    debit: Amount
    credit: Amount
    closing_balance: Amount
    deposit_held: Amount
    rows: list[TenantStatementRow]
