"""Random histories of a lease and its renewals, checked after every step."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from liwan.contracts.models import Contract
from liwan.rent.figures import select_balance, select_deposit_held, select_overdue_amount
from liwan.rent.history import load_histories
from tests.support.factories import create_lease
from tests.support.ledger import initialize_ledger, lock_period
from tests.support.rent import (
    build_receipt_body,
    list_cheques,
    read_account,
    read_ledger_balances,
)
from tests.support.summaries import read_summaries, recompute_summaries

AMOUNTS = st.decimals("0.01", "9000", places=2).map(str)
INDEXES = st.integers(0, 11)
DAYS_AGO = st.integers(0, 45)
INTERVALS = st.sampled_from([1, 2, 3, 6, 12])
VAT_RATES = st.sampled_from(["0", "5", "15"])
SETTINGS = settings(
    max_examples=20,
    stateful_step_count=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def count_days_360(start_date, last_date):
    """An independent count of the term, in 30ths of a month."""
    next_date = last_date + timedelta(1)
    month_count = (next_date.year - start_date.year) * 12 + next_date.month - start_date.month
    is_month_end = (next_date + timedelta(1)).day == 1
    if is_month_end and start_date.day > next_date.day:
        return month_count * 30
    return month_count * 30 + min(next_date.day, 30) - min(start_date.day, 30)


def calculate_earned_rent(lease, today):
    """Return the unrounded rent earned through the last month end, or the lease's last day."""
    start_date, end_date = (date.fromisoformat(lease[name]) for name in ("startDate", "endDate"))
    last_date = date.fromisoformat(lease["terminationDate"] or lease["endDate"])
    last_month_end = (today + timedelta(1)).replace(day=1) - timedelta(1)
    through_date = last_date if last_date <= today else last_month_end
    if through_date < start_date:
        return 0
    elapsed_days = count_days_360(start_date, through_date)
    return Decimal(lease["amount"]) * elapsed_days / count_days_360(start_date, end_date)


async def read_stored_figures(context):
    queries = (select_balance, select_overdue_amount, select_deposit_held)
    rows = await context.session.execute(select(Contract.id, *(q(context.today) for q in queries)))
    return {str(contract_id): figures for contract_id, *figures in rows}


async def recompute_arrears(context, report_date):
    """Return each lease's overdue amount and oldest due date, from its events up to the date."""
    leases = list(await context.session.scalars(select(Contract)))
    arrears = {}
    for history in await load_histories(context, leases):
        history.events = [event for event in history.events if event.date <= report_date]
        items = [item for item in history.list_unpaid_amounts() if item[0].date < report_date]
        if items:
            oldest_due_date = min(event.date for event, _ in items).isoformat()
            arrears[str(history.contract.id)] = (sum(item[1] for item in items), oldest_due_date)
    return arrears


class LeaseMachine(RuleBasedStateMachine):
    def __init__(self, server, travel_to, accepted_counts):
        super().__init__()
        self.server = server
        self.travel_to = travel_to
        self.accepted_counts = accepted_counts
        self.today = date(2027, 1, 31)
        travel_to(self.today.isoformat())
        self.owner = server.create_owner("AE")
        self.has_ledger = False
        self.leases = []

    def get_date(self, day_count):
        return (self.today + timedelta(day_count)).isoformat()

    def get_lease(self, index):
        return self.leases[-1 - index % len(self.leases)]

    def attempt(self, name, path, body=None, method="POST"):
        """Send a step that the rules may refuse. Return its response body if they accept it."""
        response = self.owner.request(method, path, body or {})
        assert response.status_code in (200, 201, 409, 422), response.text
        self.accepted_counts[name] += response.is_success
        return response.json() if response.is_success else None

    @initialize(
        amount=AMOUNTS,
        start=st.integers(-150, 30),
        term=st.integers(1, 400),
        interval=INTERVALS,
        vat_rate=VAT_RATES,
        has_ledger=st.booleans(),
    )
    def create_first_lease(self, amount, start, term, interval, vat_rate, has_ledger):
        if has_ledger:
            self.initialize_ledger()
        lease = create_lease(
            self.owner,
            amount=amount,
            startDate=self.get_date(start),
            endDate=self.get_date(start + term),
            paymentIntervalMonths=interval,
            vatRate=vat_rate,
            chequeBank="FAB",
            firstChequeNumber="1",
        )
        self.leases.append(lease)

    @precondition(lambda self: not self.has_ledger)
    @rule()
    def initialize_ledger(self):
        initialize_ledger(self.owner, "2026-01-01")
        self.has_ledger = True

    @rule(day_count=st.integers(1, 200))
    def advance_time(self, day_count):
        self.today += timedelta(day_count)
        self.travel_to(self.today.isoformat())
        self.check_stored_figures()
        self.server.run_daily_tasks(self.owner)

    @rule(days_ago=st.integers(1, 45))
    def lock_period(self, days_ago):
        lock_period(self.owner, self.get_date(-days_ago))

    @rule(
        index=INDEXES, amount=AMOUNTS, end=st.integers(-60, 300), interval=INTERVALS, vat=VAT_RATES
    )
    def edit_lease(self, index, amount, end, interval, vat):
        body = {
            "amount": amount,
            "endDate": self.get_date(end),
            "paymentIntervalMonths": interval,
            "vatRate": vat,
        }
        self.attempt("edit", f"/contracts/{self.get_lease(index)['id']}", body, "PATCH")

    @rule(index=INDEXES, amount=AMOUNTS, days_ago=DAYS_AGO, is_deposit=st.booleans())
    def record_receipt(self, index, amount, days_ago, is_deposit):
        body = build_receipt_body(self.get_lease(index), amount, self.get_date(-days_ago))
        self.attempt("pay", "/receipts", body | {"purpose": "deposit" if is_deposit else "rent"})

    @rule(index=INDEXES, amount=AMOUNTS)
    def charge_fee(self, index, amount):
        self.attempt(
            "fee", "/charges", {"contractId": self.get_lease(index)["id"], "amount": amount}
        )

    @rule(index=INDEXES, outcome=st.sampled_from(["clear", "bounce"]))
    def present_cheque(self, index, outcome):
        cheques = list_cheques(self.owner, self.get_lease(index))
        for cheque in [cheque for cheque in cheques if cheque["status"] == "pending"][:1]:
            self.attempt("deposit", f"/cheques/{cheque['id']}/deposit")
            self.attempt(outcome, f"/cheques/{cheque['id']}/{outcome}")

    @rule(index=INDEXES)
    def void_record(self, index):
        paths = [f"/receipts/{receipt['id']}" for receipt in self.owner.list_items("/receipts")]
        charges = read_account(self.owner, self.get_lease(index))["charges"]
        paths += [f"/charges/{charge['id']}" for charge in charges if charge["kind"] == "fee"]
        if paths:
            self.attempt("void", f"{paths[index % len(paths)]}/void")

    @rule(index=INDEXES)
    def renew_lease(self, index):
        if successor := self.attempt("renew", f"/contracts/{self.get_lease(index)['id']}/renew"):
            self.leases.append(successor)

    @rule(index=INDEXES, days_ago=DAYS_AGO)
    def terminate_lease(self, index, days_ago):
        path = f"/contracts/{self.get_lease(index)['id']}/terminate"
        self.attempt("terminate", path, {"terminationDate": self.get_date(-days_ago)})

    @rule(index=INDEXES, write_off=st.booleans(), method=st.sampled_from(["cash", "cheque"]))
    def settle_lease(self, index, write_off, method):
        lease = self.get_lease(index)
        body = {
            "writeOff": write_off,
            "paymentMethod": method,
            "chequeNumber": "9",
            "chequeBank": "FAB",
        }
        is_accepted = self.attempt("settle", f"/contracts/{lease['id']}/settle", body)
        has_refund_cheque = any(c["direction"] == "out" for c in list_cheques(self.owner, lease))
        if is_accepted and write_off and not has_refund_cheque:
            assert read_account(self.owner, lease)["isSettled"]

    @invariant()
    def check_stored_figures(self):
        stored_figures = self.server.call_service(self.owner, read_stored_figures)
        for lease in self.leases:
            account = read_account(self.owner, lease)
            figures = [Decimal(account[n]) for n in ("balance", "overdueAmount", "depositHeld")]
            assert stored_figures[lease["id"]] == figures
            assert Decimal(account["depositHeld"]) >= 0

    @invariant()
    def check_summaries(self):
        arguments = (self.server.database, self.owner.company_id)
        assert read_summaries(*arguments) == recompute_summaries(*arguments)

    @invariant()
    def check_past_ageing(self):
        report_date = self.today - timedelta(10)
        rows = self.owner.list_items("/reports/ageing", dateTo=report_date.isoformat())
        arrears = {row["id"]: (Decimal(row["amount"]), row["oldestDueDate"]) for row in rows}
        assert arrears == self.server.call_service(self.owner, recompute_arrears, report_date)

    @precondition(lambda self: self.has_ledger)
    @invariant()
    def check_control_accounts(self):
        for lease_id in (lease["id"] for lease in self.leases):
            lease = self.owner.read(f"/contracts/{lease_id}")
            account = read_account(self.owner, lease)
            ledger = Counter(read_ledger_balances(self.server, lease))
            rent_due = sum(
                Decimal(charge["amount"])
                for charge in account["charges"]
                if charge["kind"] != "fee" and charge["dueDate"] <= self.today.isoformat()
            )
            assert ledger["1200"] == Decimal(account["balance"])
            assert -ledger["2200"] == Decimal(account["depositHeld"])
            assert -ledger["2300"] - ledger["4100"] == rent_due
            assert abs(ledger["4100"] + calculate_earned_rent(lease, self.today)) <= Decimal(
                "0.005"
            )
            if account["isSettled"]:
                assert [ledger["1200"], ledger["2200"], ledger["2300"]] == [0, 0, 0]


def test_control_accounts_always_equal_the_figures_of_the_leases(server, travel_to):
    accepted_counts = Counter()

    run_state_machine_as_test(
        lambda: LeaseMachine(server, travel_to, accepted_counts), settings=SETTINGS
    )

    step_names = ("edit", "pay", "fee", "clear", "bounce", "void", "renew", "terminate", "settle")
    assert [name for name in step_names if not accepted_counts[name]] == []
