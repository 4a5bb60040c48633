from tests.support.actor import get_error, get_field_errors
from tests.support.cases import create_case, create_hearing
from tests.support.factories import create_lease, create_party


def list_titles(actor, **params):
    return [case["title"] for case in actor.list_items("/cases", **params)]


def list_timeline(actor, case):
    items = actor.list_items(f"/cases/{case['id']}/timeline")
    return [(item["kind"], item["status"], item["note"]) for item in items]


def test_new_case_is_open(owner):
    assert create_case(owner)["status"] == "open"


def test_case_shows_the_labels_of_its_links(owner):
    lease = create_lease(owner)

    case = create_case(owner, partyId=lease["tenantPartyId"], contractId=lease["id"])

    assert (case["partyName"], case["contractNumber"]) == ("Dana Trading", 1)


def test_claim_amount_keeps_three_decimals(owner):
    assert create_case(owner, claimAmount="١٣٥٠٫٣٣٥")["claimAmount"] == "1350.335"


def test_link_to_another_company_is_a_field_error(owner, other_owner):
    body = {"title": "Claim", "partyId": create_party(other_owner)["id"]}

    assert get_field_errors(owner.post("/cases", body)) == {"partyId": "not_found"}


def test_linking_a_record_needs_permission_to_view_it(server, owner):
    member = server.add_member(owner, permissions={"cases": ["create"]})

    response = member.post("/cases", {"title": "Claim", "partyId": create_party(owner)["id"]})

    assert get_error(response) == (403, "permission_denied")


def test_unchanged_link_needs_no_permission_to_view_it(server, owner):
    member = server.add_member(owner, permissions={"cases": ["edit"]})
    case = create_case(owner, partyId=create_party(owner)["id"])

    response = member.patch(f"/cases/{case['id']}", {"title": "Appeal", "partyId": case["partyId"]})

    assert response.json()["title"] == "Appeal"


def test_patch_cannot_change_the_status(owner):
    response = owner.patch(f"/cases/{create_case(owner)['id']}", {"status": "closed"})

    assert get_field_errors(response) == {"status": "unknown_field"}


def test_patch_with_an_old_version_is_refused(owner):
    case = create_case(owner)
    owner.create(f"/cases/{case['id']}/start")

    response = owner.patch(f"/cases/{case['id']}", {"title": "Appeal", "version": case["version"]})

    assert get_error(response) == (409, "stale_version")


def test_closed_case_cannot_be_started(owner):
    case = create_case(owner)
    owner.create(f"/cases/{case['id']}/close")

    assert get_error(owner.post(f"/cases/{case['id']}/start")) == (409, "invalid_transition")


def test_closed_case_can_be_reopened(owner):
    case = create_case(owner)
    owner.create(f"/cases/{case['id']}/close")

    assert owner.create(f"/cases/{case['id']}/reopen")["status"] == "open"


def test_timeline_lists_hearings_notes_and_status_changes_latest_first(owner):
    case = create_case(owner)
    create_hearing(owner, case, notes="Bring the lease")
    owner.create(f"/cases/{case['id']}/start", {"note": "Filed"})
    owner.create(f"/cases/{case['id']}/notes", {"note": "Tenant notified"})

    assert list_timeline(owner, case) == [
        ("hearing", None, "Bring the lease"),
        ("note", None, "Tenant notified"),
        ("status_change", "in_progress", "Filed"),
        ("status_change", "open", None),
    ]


def test_timeline_continues_on_the_next_page(owner):
    case = create_case(owner)
    create_hearing(owner, case)
    path = f"/cases/{case['id']}/timeline"

    [item] = owner.list_items(path, cursor=owner.read(path, limit=1)["nextCursor"])

    assert (item["status"], item["userName"]) == ("open", "Mariam Haddad")


def test_next_hearing_skips_past_ones(owner):
    case = create_case(owner)
    hearings = [create_hearing(owner, case, day_count) for day_count in (-1, 9, 4)]

    assert owner.read(f"/cases/{case['id']}")["nextHearingAt"] == hearings[2]["dateTime"]


def test_hearing_can_be_moved(owner):
    hearing = create_hearing(owner, create_case(owner))

    owner.patch(f"/hearings/{hearing['id']}", {"dateTime": "2030-03-01T10:00:00+03:00"})

    assert owner.read(f"/hearings/{hearing['id']}")["dateTime"] == "2030-03-01T07:00:00Z"


def test_hearing_of_another_company_case_is_a_field_error(owner, other_owner):
    body = {"caseId": create_case(other_owner)["id"], "dateTime": "2030-03-01T07:00Z", "court": "A"}

    assert get_field_errors(owner.post("/hearings", body)) == {"caseId": "not_found"}


def test_case_with_a_hearing_cannot_be_deleted(owner):
    case = create_case(owner)
    create_hearing(owner, case)

    assert owner.delete(f"/cases/{case['id']}").json()["params"] == {"usedBy": "hearing"}


def test_case_without_hearings_can_be_deleted(owner):
    owner.delete(f"/cases/{create_case(owner)['id']}")

    assert list_titles(owner) == []


def test_list_can_exclude_closed_cases(owner):
    create_case(owner, title="Pending")
    owner.create(f"/cases/{create_case(owner, title='Won')['id']}/close")

    assert list_titles(owner, excludeClosed=True) == ["Pending"]


def test_list_filters_by_assignee(owner):
    create_case(owner, title="Mine", assigneeId=owner.membership_id)
    create_case(owner, title="Unassigned")

    assert list_titles(owner, assigneeId=owner.membership_id) == ["Mine"]


def test_list_finds_a_court_number_in_arabic_digits(owner):
    create_case(owner, title="Filed", courtNumber="418/2027")
    create_case(owner, title="Not filed")

    assert list_titles(owner, search="٤١٨") == ["Filed"]


def test_viewer_cannot_change_the_status(server, owner):
    viewer = server.add_member(owner, permissions={"cases": ["view"]})

    response = viewer.post(f"/cases/{create_case(owner)['id']}/close")

    assert get_error(response) == (403, "permission_denied")
