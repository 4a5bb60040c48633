import io

import pytest
from openpyxl import load_workbook

from tests.support.factories import create_contract, create_lease, create_party, create_unit
from tests.support.imports import import_file, list_errors

KINDS = ("units", "contracts", "cheques")


def export_file(actor, kind, language="en", **filters):
    headers = {"Accept-Language": language}
    return actor.request("GET", f"/exports/{kind}", params=filters, headers=headers).content


def read_rows(content):
    return list(load_workbook(io.BytesIO(content)).worksheets[0].iter_rows(values_only=True))


@pytest.fixture
def source(set_clock, owner):
    """A company with a terminated, an active and a draft lease, and a contract without a unit."""
    terminated = create_lease(owner, partyIds=[create_party(owner, name="=1+1")["id"]])
    owner.create(f"/contracts/{terminated['id']}/terminate", {"terminationDate": "2026-12-01"})
    lease = create_lease(
        owner,
        unitId=terminated["unitId"],
        startDate="2026-12-01",
        endDate="2027-11-30",
        paymentIntervalMonths=3,
        vatRate="5",
        chequeBank="NBK",
        firstChequeNumber="000417",
    )
    receipt = {"contractId": lease["id"], "date": "2027-01-05", "paymentMethod": "cash"}
    owner.create("/receipts", receipt | {"amount": "1000"})
    create_lease(owner, status="draft", depositAmount="300")
    create_contract(owner)
    return owner


@pytest.mark.parametrize("language", ["en", "ar"])
def test_exports_rebuild_the_lists_in_another_company(server, source, language):
    target = server.create_owner()

    for kind in KINDS:
        assert list_errors(import_file(target, kind, export_file(source, kind, language))) == []

    for kind in KINDS:
        assert read_rows(export_file(target, kind)) == read_rows(export_file(source, kind))


@pytest.mark.parametrize("kind", KINDS)
def test_export_imports_into_its_own_company_as_nothing_new(source, kind):
    result = import_file(source, kind, export_file(source, kind))

    assert (result["isImported"], result["createdCounts"]) == (True, [])


def test_export_follows_the_filter(owner):
    create_lease(owner)
    create_unit(owner, code="Empty")

    result = import_file(owner, "units", export_file(owner, "units", status="vacant"), True)

    assert [row["title"] for row in result["rows"]] == ["Empty"]


def test_export_has_no_payments_without_their_permission(server, source):
    member = server.add_member(source, permissions={"contracts": ["view"]})

    cells = {cell for row in read_rows(export_file(member, "contracts")) for cell in row}

    assert cells & {"Tenant", "Paid to date", "Deposit", "Phone"} == {"Tenant"}


@pytest.mark.parametrize("language", ["en", "ar"])
@pytest.mark.parametrize("kind", [*KINDS, "balances"])
def test_template_has_the_headings_of_its_import(owner, kind, language):
    template = owner.request(
        "GET", "/imports/template", params={"kind": kind}, headers={"Accept-Language": language}
    )

    assert list_errors(import_file(owner, kind, template.content)) == [(None, None, "no_rows")]
