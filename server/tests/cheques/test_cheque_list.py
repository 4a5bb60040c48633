import pytest

from tests.support.cheques import create_cheque, list_cheque_numbers
from tests.support.factories import create_party, get_relative_date


def test_pages_follow_the_due_date(owner):
    for number, day_count in [("3", 9), ("1", -2), ("2", 4)]:
        create_cheque(owner, number=number, dueDate=get_relative_date(day_count))

    cursor = owner.read("/cheques", limit=2)["nextCursor"]

    assert list_cheque_numbers(owner, cursor=cursor) == ["3"]


def test_direction_separates_the_lists(owner):
    create_cheque(owner, number="1", direction="in")
    create_cheque(owner, number="2", direction="out")

    assert list_cheque_numbers(owner, direction="out") == ["2"]


def test_due_range_includes_both_ends(owner):
    for day in ("01", "02", "03", "04"):
        create_cheque(owner, number=day, dueDate=f"2027-03-{day}")

    assert list_cheque_numbers(owner, dueFrom="2027-03-02", dueTo="2027-03-03") == ["02", "03"]


@pytest.mark.parametrize("search", ["الامل", "مؤسسه", "٠٤١٧"])
def test_search_matches_the_party_and_the_number(owner, search):
    party = create_party(owner, name="مؤسسة الأمل الكبرى")
    create_cheque(owner, number="000417", partyId=party["id"])
    create_cheque(owner, number="000999")

    assert list_cheque_numbers(owner, search=search) == ["000417"]


def test_search_follows_a_renamed_party(owner):
    party = create_party(owner)
    create_cheque(owner, number="1", partyId=party["id"])

    owner.patch(f"/parties/{party['id']}", {"name": "Reef Logistics"})

    assert list_cheque_numbers(owner, search="reef") == ["1"]


def test_bank_filter_matches_both_names_of_a_suggested_bank(owner):
    for number, bank in [("1", "Gulf Bank"), ("2", "بنك الخليج"), ("3", "NBK")]:
        create_cheque(owner, number=number, bank=bank)

    assert list_cheque_numbers(owner, bank="Gulf Bank") == ["1", "2"]


def test_used_banks_name_each_bank_once(owner):
    for bank in ["Gulf Bank", "بنك الخليج", "HSBC", "HSBC"]:
        create_cheque(owner, bank=bank)

    assert owner.read("/cheques/banks") == ["Gulf Bank", "HSBC"]


def test_open_cheques_are_pending_deposited_or_bounced(owner):
    for status in ("pending", "deposited", "cleared", "bounced", "cancelled"):
        create_cheque(owner, status, number=status)

    assert list_cheque_numbers(owner, state="open") == ["bounced", "deposited", "pending"]


def test_due_soon_runs_from_today_through_seven_days_later(owner):
    for day_count in (-1, 0, 7, 8):
        create_cheque(owner, number=str(day_count), dueDate=get_relative_date(day_count))

    assert list_cheque_numbers(owner, state="due_soon") == ["0", "7"]


def test_cheques_to_deposit_are_inward_and_due(owner):
    create_cheque(owner, number="due", dueDate=get_relative_date(-3))
    create_cheque(owner, number="later", dueDate=get_relative_date(1))
    create_cheque(owner, number="outward", direction="out")

    assert list_cheque_numbers(owner, state="to_deposit") == ["due"]


@pytest.mark.parametrize("state", ["due_soon", "to_deposit"])
def test_guarantee_is_never_due(owner, state):
    create_cheque(owner, purpose="guarantee")

    assert list_cheque_numbers(owner, state=state) == []


def test_totals_of_open_cheques_are_grouped_relative_to_today(owner, travel_to):
    travel_to("2027-03-10")
    for due_date in ("02-01", "03-09", "03-10", "03-17", "03-18", "04-01"):
        create_cheque(owner, amount="100.125", dueDate=f"2027-{due_date}")

    groups = owner.read("/cheques/totals", state="open")["groups"]

    assert [(group["dueGroup"], group["amount"]) for group in groups] == [
        ("overdue", "200.250"),
        ("today", "100.125"),
        ("week", "100.125"),
        ("2027-03", "100.125"),
        ("2027-04", "100.125"),
    ]


def test_cleared_cheque_is_grouped_by_month_and_not_as_overdue(owner):
    create_cheque(owner, "cleared", dueDate="2026-05-01")

    assert owner.list_items("/cheques", status="cleared")[0]["dueGroup"] == "2026-05"
