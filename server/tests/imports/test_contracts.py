from decimal import Decimal

from tests.support.actor import get_error
from tests.support.factories import create_party
from tests.support.imports import (
    LEASE,
    LEASE_HEADER,
    build_lease,
    build_xlsx,
    count_created,
    import_file,
    list_errors,
    list_leases,
    post_import,
)
from tests.support.server import run_concurrently

PAID_HEADER = [*LEASE_HEADER, "Payment interval", "Deposit", "Paid to date"]
ARABIC_PAID_HEADER = [
    *("المبنى", "الطابق", "الوحدة", "المستأجر", "الهاتف", "تاريخ البداية", "تاريخ النهاية"),
    *("المبلغ", "دورية السداد", "التأمين", "المدفوع حتى تاريخه"),
]
ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


def read_opening_balances(actor):
    rows = actor.read("/reports/trial-balance", dateFrom="2027-01-01", dateTo="2027-01-10")["rows"]
    return {row["code"]: row["openingBalance"] for row in rows}


def read_balances(actor):
    rows = actor.read("/reports/trial-balance", dateFrom="2027-01-01", dateTo="2027-01-10")["rows"]
    return {
        row["code"]: Decimal(row["closingBalance"])
        for row in rows
        if Decimal(row["closingBalance"])
    }


def test_one_sheet_creates_the_building_unit_party_and_lease(owner):
    result = import_file(owner, "contracts", [LEASE_HEADER, LEASE])

    assert count_created(result) == {
        "building": 1,
        "floor": 1,
        "unit": 1,
        "party": 1,
        "contract": 1,
    }


def test_dry_run_creates_nothing(owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE], dry_run=True)

    assert owner.list_items("/buildings") == []


def test_one_bad_row_stops_the_whole_file(owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE, build_lease(unit="303", amount="x")])

    assert owner.list_items("/buildings") == []


def test_repeated_import_creates_nothing(owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE])

    result = import_file(owner, "contracts", [LEASE_HEADER, LEASE])

    assert (result["createdCounts"], result["skippedRowCount"]) == ([], 1)


def test_concurrent_imports_create_one_lease(owner):
    run_concurrently(*[lambda: import_file(owner, "contracts", [LEASE_HEADER, LEASE])] * 3)

    assert len(list_leases(owner)) == 1


def test_row_without_a_tenant_and_term_is_a_vacant_unit(owner):
    import_file(owner, "contracts", [LEASE_HEADER, ["Tower", "1", "101", "شاغرة"]])

    assert [unit["status"] for unit in owner.list_items("/units")] == ["vacant"]


def test_vacant_unit_may_show_an_asking_rent(owner):
    row = build_lease(tenant="Vacant", phone="", start_date="", end_date="")

    import_file(owner, "contracts", [LEASE_HEADER, row])

    assert [unit["status"] for unit in owner.list_items("/units")] == ["vacant"]


def test_row_reports_its_term_beside_its_other_errors(owner):
    row = build_lease(tenant="", end_date="01/01/2026")

    result = import_file(owner, "contracts", [LEASE_HEADER, row])

    assert list_errors(result) == [(2, "Tenant", "required"), (2, "End date", "not_after_start")]


def test_overlap_within_the_file_names_the_row(owner):
    result = import_file(owner, "contracts", [LEASE_HEADER, LEASE, build_lease(tenant="Other")])

    assert list_errors(result) == [(3, "Start date", "overlap_in_file")]


def test_terminated_lease_may_follow_the_next_tenant_in_the_file(owner):
    next_lease = build_lease(tenant="Other", start_date="01/07/2026", end_date="30/06/2027")
    rows = [[*LEASE_HEADER, "Termination date"], [*next_lease, ""], [*LEASE, "30/06/2026"]]

    result = import_file(owner, "contracts", rows)

    assert (list_errors(result), len(list_leases(owner))) == ([], 2)


def test_overlap_with_a_stored_lease_names_the_contract(owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE])

    result = import_file(owner, "contracts", [LEASE_HEADER, build_lease(amount="6000")])

    assert result["errors"][0]["params"] == {"contract": "C-0001"}


def test_stored_party_is_found_despite_spelling_and_country_code(owner):
    create_party(owner, name="موسسه الامل", phone="+965 5550 1234")

    assert "party" not in count_created(import_file(owner, "contracts", [LEASE_HEADER, LEASE]))


def test_same_name_with_another_phone_is_another_party(owner):
    rows = [LEASE_HEADER, LEASE, build_lease(unit="303", phone="55509999")]

    assert count_created(import_file(owner, "contracts", rows))["party"] == 2


def test_name_of_two_parties_without_a_phone_is_an_error(owner):
    for phone in ("55500001", "55500002"):
        create_party(owner, name="مؤسسة الأمل", phone=phone)

    result = import_file(owner, "contracts", [LEASE_HEADER, build_lease(phone="")])

    assert list_errors(result) == [(2, "Tenant", "ambiguous_party")]


def test_paid_amount_above_the_contract_is_an_error(owner):
    result = import_file(owner, "contracts", [PAID_HEADER, [*LEASE, "", "", "5400.5"]])

    assert list_errors(result) == [(2, "Paid to date", "exceeds_amount")]


def test_percentage_cell_is_read_as_its_rate(owner):
    content = build_xlsx([[*LEASE_HEADER, "VAT rate"], [*LEASE, 0.05]], number_formats={"I2": "0%"})

    import_file(owner, "contracts", content)

    [contract] = owner.list_items("/contracts")
    assert owner.read(f"/contracts/{contract['id']}")["vatRate"] == "5.00"


def test_opening_receipts_touch_neither_cash_nor_bank(owner):
    owner.create("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})

    import_file(owner, "contracts", [PAID_HEADER, [*LEASE, "Monthly", "450", "4500"]])

    assert read_balances(owner).keys() == {"2200", "2300", "3900"}


def test_ledger_opens_without_the_rent_that_was_already_paid(owner):
    owner.create("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})

    import_file(owner, "contracts", [PAID_HEADER, [*LEASE, "Monthly", "450", "4500"]])

    opening_balances = read_opening_balances(owner)
    assert (opening_balances["1200"], opening_balances["2200"]) == ("0.000", "-450.000")


def test_ledger_initialized_later_from_january_opens_without_the_paid_rent(owner, travel_to):
    travel_to("2027-03-10")
    import_file(owner, "contracts", [PAID_HEADER, [*LEASE, "Monthly", "450", "5400"]])

    owner.create("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})

    opening_balances = read_opening_balances(owner)
    assert (opening_balances["1200"], opening_balances["2200"]) == ("0.000", "-450.000")


def test_import_is_audited_as_the_importer(owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE])

    [event] = owner.list_items("/audit-events", entity="contract")
    assert event["userId"] == owner.user_id


def test_import_needs_permission_for_each_kind_of_record(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["create"], "parties": ["create"]})

    response = post_import(member, "contracts", [LEASE_HEADER, LEASE])

    assert get_error(response) == (403, "permission_denied")


def build_rent_roll():
    """Build 600 leases of 6,000 from 1 July 2026. Every tenth is one month of rent behind."""
    return [
        [
            *(f"Tower {i // 50}", str(i % 50 // 5 + 1), str(i), f"Tenant {i}", str(55500000 + i)),
            *("01/07/2026", "30/06/2027", "6000", "1", "500", "3000" if i % 10 == 0 else "3500"),
        ]
        for i in range(600)
    ]


def import_company(server, content):
    owner = server.create_owner()
    owner.create("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})
    job_id = import_file(owner, "contracts", content)["jobId"]
    server.run_task("run_pending_jobs")
    assert owner.read(f"/jobs/{job_id}")["result"]["isImported"]
    # The import of a long sheet leaves its journal entries to a second job.
    server.run_task("run_pending_jobs")
    dashboard = owner.read("/dashboard")
    return dashboard["rentedUnitCount"], dashboard["overdueAmount"], read_balances(owner)


def test_import_of_several_batches_queues_one_posting_job(server, owner, monkeypatch):
    monkeypatch.setattr("liwan.imports.contracts.WRITE_BATCH_SIZE", 1)
    monkeypatch.setattr("liwan.leasing.creation.MAX_DIRECTLY_POSTED_LEASE_COUNT", 0)

    import_file(owner, "contracts", [LEASE_HEADER, LEASE, build_lease(unit="303")])

    jobs = server.database.execute(
        "SELECT kind FROM jobs WHERE company_id = %s", [owner.company_id]
    )
    assert jobs.fetchall() == [{"kind": "ledger_backfill"}]


def test_arabic_and_english_rent_rolls_give_the_same_company(server):
    rows = build_rent_roll()
    arabic_rows = [[cell.translate(ARABIC_DIGITS) for cell in row] for row in rows]

    english = import_company(server, build_xlsx([PAID_HEADER, *rows]))
    arabic = import_company(server, build_xlsx([ARABIC_PAID_HEADER, *arabic_rows]))

    # January is charged and not yet earned, and 60 tenants owe it.
    expected_balances = {"1200": 30_000, "2200": -300_000, "2300": -300_000, "3900": 570_000}
    assert english == arabic == (600, "30000.000", expected_balances)
