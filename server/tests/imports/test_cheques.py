import pytest

from tests.support.imports import LEASE, LEASE_HEADER, build_xlsx, import_file, list_errors

HEADER = [
    "Direction",
    "Number",
    "Bank",
    "Amount",
    "Due date",
    "Building",
    "Unit",
    "Party",
    "Status",
]
CHEQUE = ["وارد", "٠٠٠٤١٧", "NBK", "450", "03/02/2027"]
LEASE_CHEQUE = [*CHEQUE, "برج السالمية", "302"]


@pytest.fixture(autouse=True)
def import_lease(set_clock, owner):
    import_file(owner, "contracts", [LEASE_HEADER, LEASE])


def test_cheque_is_linked_to_the_lease_of_its_unit(owner):
    import_file(owner, "cheques", [HEADER, LEASE_CHEQUE])

    [cheque] = owner.list_items("/cheques")
    assert (cheque["number"], cheque["partyName"], cheque["purpose"]) == (
        "000417",
        "مؤسسة الأمل",
        "rent",
    )


def test_number_cell_keeps_the_zeros_of_its_format(owner):
    rows = [HEADER, ["In", 417, *LEASE_CHEQUE[2:]]]

    import_file(owner, "cheques", build_xlsx(rows, number_formats={"B2": "000000"}))

    assert owner.list_items("/cheques")[0]["number"] == "000417"


def test_missing_party_is_created(owner):
    import_file(owner, "cheques", [HEADER, ["Outward", *CHEQUE[1:], "", "", "Lift Co"]])

    assert owner.list_items("/cheques")[0]["partyName"] == "Lift Co"


def test_cheque_needs_a_unit_or_a_party(owner):
    result = import_file(owner, "cheques", [HEADER, CHEQUE])

    assert list_errors(result) == [(2, "Party", "required")]


def test_unknown_unit_is_an_error(owner):
    result = import_file(owner, "cheques", [HEADER, [*CHEQUE, "برج السالمية", "999"]])

    assert list_errors(result) == [(2, "Unit", "unit_not_found")]


def test_cheque_of_another_party_after_the_term_is_not_linked_to_the_lease(owner):
    row = [*CHEQUE[:4], "01/06/2027", *LEASE_CHEQUE[5:], "Next Tenant"]

    result = import_file(owner, "cheques", [HEADER, row])

    assert list_errors(result) == [(2, "Unit", "lease_not_found")]


def test_repeated_import_creates_nothing(owner):
    import_file(owner, "cheques", [HEADER, LEASE_CHEQUE])

    assert import_file(owner, "cheques", [HEADER, LEASE_CHEQUE])["createdCounts"] == []


def test_cleared_cheque_is_skipped(owner):
    result = import_file(owner, "cheques", [HEADER, [*LEASE_CHEQUE, "", "Cleared"]])

    assert (result["rows"][0]["action"], owner.list_items("/cheques")) == ("finished", [])
