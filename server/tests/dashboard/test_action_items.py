import pytest

from tests.support.actor import get_error
from tests.support.cases import create_case, create_hearing
from tests.support.cheques import create_cheque
from tests.support.factories import create_lease, create_party, get_relative_date
from tests.support.maintenance import create_visit

KINDS = [
    "bounced_cheque",
    "cheque_to_deposit",
    "hearing",
    "visit_to_confirm",
    "arrears",
    "ending_lease",
    "unsettled_lease",
]


def get_groups(actor):
    return {group["kind"]: group for group in actor.read("/dashboard")["actionGroups"]}


def list_items(actor, kind):
    return actor.list_items("/dashboard/action-items", kind=kind)


def list_ids(actor, kind):
    return [item["id"] for item in list_items(actor, kind)]


def create_ended_lease(actor, **fields):
    return create_lease(actor, startDate="2026-01-01", endDate="2026-12-31", **fields)


def create_item_of_each_kind(actor):
    create_cheque(actor, "bounced", partyId=create_party(actor)["id"])
    create_cheque(actor)
    create_hearing(actor, create_case(actor))
    create_visit(actor)
    create_lease(actor, endDate=get_relative_date(30))
    create_ended_lease(actor)


def test_new_company_needs_no_action(owner):
    assert get_groups(owner) == {}


def test_groups_come_in_order_of_urgency(owner):
    create_item_of_each_kind(owner)

    assert list(get_groups(owner)) == KINDS


def test_full_lists_start_with_the_items_on_the_dashboard(owner):
    create_item_of_each_kind(owner)

    previews = {kind: group["items"] for kind, group in get_groups(owner).items()}

    assert previews == {kind: list_items(owner, kind) for kind in KINDS}


@pytest.mark.parametrize(
    ("screen", "expected_kinds"),
    [
        ("cheques", ["bounced_cheque", "cheque_to_deposit"]),
        ("cases", ["hearing"]),
        ("payments", ["arrears", "unsettled_lease"]),
        ("contracts", ["ending_lease"]),
        ("visits", []),
    ],
)
def test_member_sees_only_the_kinds_of_a_viewable_screen(server, owner, screen, expected_kinds):
    create_item_of_each_kind(owner)

    member = server.add_member(owner, permissions={screen: ["view"]})

    assert list(get_groups(member)) == expected_kinds


@pytest.mark.parametrize("kind", KINDS)
def test_full_list_is_refused_without_permission(server, owner, kind):
    response = server.add_member(owner).get("/dashboard/action-items", kind=kind)

    assert get_error(response) == (403, "permission_denied")


def test_supervisor_sees_visits_to_confirm(server, owner):
    visit = create_visit(owner)
    owner.create(f"/visits/{create_visit(owner)['id']}/cancel")

    supervisor = server.add_member(owner, permissions={"visits": ["view"]}, is_supervisor=True)

    assert list_ids(supervisor, "visit_to_confirm") == [visit["id"]]


def test_only_inward_cheques_that_have_fallen_due_are_to_deposit(owner):
    cheque = create_cheque(owner, dueDate=get_relative_date(-3))
    create_cheque(owner, dueDate=get_relative_date(1))
    create_cheque(owner, direction="out")
    create_cheque(owner, purpose="guarantee")

    assert list_ids(owner, "cheque_to_deposit") == [cheque["id"]]


def test_bounce_with_a_case_needs_no_action(owner):
    create_case(owner, chequeId=create_cheque(owner, "bounced")["id"])

    assert list_ids(owner, "bounced_cheque") == []


def test_hearings_run_from_today_through_fourteen_days(owner):
    case = create_case(owner)
    hearings = [create_hearing(owner, case, day_count) for day_count in (-1, 0, 14, 15)]

    assert list_ids(owner, "hearing") == [hearings[1]["id"], hearings[2]["id"]]


def test_largest_arrears_come_first(owner):
    for amount in ("1200", "3600", "2400"):
        create_lease(owner, startDate="2027-01-01", endDate="2027-12-31", amount=amount)

    amounts = [item["amount"] for item in get_groups(owner)["arrears"]["items"]]

    assert amounts == ["300.000", "200.000", "100.000"]


def test_arrears_name_their_own_tenant(owner):
    for name, amount in (("Noor Clinic", "2400"), ("Sidra Bakery", "1200")):
        create_lease(owner, partyIds=[create_party(owner, name=name)["id"]], amount=amount)

    names = [item["partyName"] for item in list_items(owner, "arrears")]

    assert names == ["Noor Clinic", "Sidra Bakery"]


def test_arrears_continue_on_the_next_page(owner):
    smaller_lease = create_lease(owner, amount="1200")
    create_lease(owner, amount="2400")
    path = "/dashboard/action-items"

    cursor = owner.read(path, kind="arrears", limit=1)["nextCursor"]

    [item] = owner.list_items(path, kind="arrears", cursor=cursor)
    assert item["id"] == smaller_lease["id"]


def test_lease_needs_action_from_100_days_before_its_end(owner):
    lease = create_lease(owner, endDate=get_relative_date(100))
    create_lease(owner, endDate=get_relative_date(101))

    assert list_ids(owner, "ending_lease") == [lease["id"]]


def test_renewed_lease_needs_no_action(owner):
    lease = create_lease(owner, endDate=get_relative_date(30))

    owner.create(f"/contracts/{lease['id']}/renew", {})

    assert list_ids(owner, "ending_lease") == []


def test_lease_whose_unit_is_let_again_needs_no_action(owner):
    lease = create_lease(owner, endDate=get_relative_date(30))

    create_lease(owner, unitId=lease["unitId"], startDate=get_relative_date(45))

    assert list_ids(owner, "ending_lease") == []


def test_ended_lease_that_is_paid_needs_no_settlement(owner):
    lease = create_ended_lease(owner)
    body = {"contractId": lease["id"], "date": "2027-01-05", "paymentMethod": "cash"}

    owner.create("/receipts", body | {"amount": lease["amount"]})

    assert list_ids(owner, "unsettled_lease") == []


def test_count_stops_at_100(server, owner):
    server.database.execute(
        "INSERT INTO hearings (company_id, case_id, date_time, court) "
        "SELECT %s, %s, '2027-01-12', 'Hawally' FROM generate_series(1, 120)",
        [owner.company_id, create_case(owner)["id"]],
    )

    group = get_groups(owner)["hearing"]

    assert (group["count"], len(group["items"])) == (100, 3)
