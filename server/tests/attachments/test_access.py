import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.assignments import create_assignment
from tests.support.attachments import build_image, create_attachment, list_attachments, post_file
from tests.support.cheques import create_cheque
from tests.support.factories import create_building, create_contract, create_party, create_unit
from tests.support.ledger import build_entry_body


def create_journal_entry(actor):
    debit_id, credit_id = (
        actor.create("/accounts", {"code": code, "name": code, "type": "asset"})["id"]
        for code in ("1", "2")
    )
    return actor.create("/journal-entries", build_entry_body(debit_id, credit_id, posted=False))


PARENTS = [
    ("contract", "/contracts", "contracts", create_contract),
    ("unit", "/units", "properties", create_unit),
    ("building", "/buildings", "properties", create_building),
    ("party", "/parties", "parties", create_party),
    ("cheque", "/cheques", "cheques", create_cheque),
    ("journal_entry", "/journal-entries", "accounting", create_journal_entry),
    ("case", "/cases", "cases", lambda actor: actor.create("/cases", {"title": "Arrears"})),
]
each_parent = pytest.mark.parametrize(
    ("parent_type", "path", "screen", "create_parent"), PARENTS, ids=[p[0] for p in PARENTS]
)


@pytest.fixture
def assignment(server, owner):
    return create_assignment(server, owner)


def get_download_statuses(actor, attachment):
    paths = [f"/attachments/{attachment['id']}{end}" for end in ("", "/content", "/thumbnail")]
    return {actor.get(path).status_code for path in paths}


def list_names(actor, request_id):
    return sorted(item["fileName"] for item in list_attachments(actor, "request", request_id))


@each_parent
def test_parent_screen_grants_access(server, owner, parent_type, path, screen, create_parent):
    editor = server.add_member(owner, permissions={screen: ["edit"]})

    attachment = create_attachment(editor, parent_type, create_parent(owner)["id"], build_image())

    assert get_download_statuses(editor, attachment) == {200}
    assert get_download_statuses(server.add_member(owner), attachment) == {403}


@each_parent
def test_record_with_files_is_in_use(owner, parent_type, path, screen, create_parent):
    parent_id = create_parent(owner)["id"]
    create_attachment(owner, parent_type, parent_id)

    response = owner.delete(f"{path}/{parent_id}")

    assert get_error(response) == (409, "record_in_use")
    assert response.json()["params"] == {"usedBy": "attachment"}


def test_viewer_cannot_upload(server, owner):
    viewer = server.add_member(owner, permissions={"parties": ["view"]})

    assert post_file(viewer, "party", create_party(owner)["id"]).status_code == 403


def test_list_needs_the_parent_screen(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    response = member.get("/attachments", parentType="party", parentId=create_party(owner)["id"])

    assert response.status_code == 403


def test_parent_must_be_of_the_named_type(owner):
    response = post_file(owner, "contract", create_party(owner)["id"])

    assert get_field_errors(response) == {"parentId": "not_found"}


def test_another_company_finds_neither_parent_nor_file(owner, other_owner):
    party_id = create_party(owner)["id"]
    attachment = create_attachment(owner, "party", party_id, build_image())

    assert get_download_statuses(other_owner, attachment) == {404}
    assert get_field_errors(post_file(other_owner, "party", party_id)) == {"parentId": "not_found"}


def test_editor_deletes_only_own_files(server, owner):
    editor = server.add_member(owner, permissions={"parties": ["edit"]})
    party_id = create_party(owner)["id"]
    attachments = [create_attachment(actor, "party", party_id) for actor in (editor, owner)]

    responses = [editor.delete(f"/attachments/{item['id']}") for item in attachments]

    assert [response.status_code for response in responses] == [204, 403]


def test_customer_sees_own_and_shared_files(owner, assignment):
    parent = ("request", assignment.request_id)
    create_attachment(assignment.customer, *parent, name="own.pdf")
    create_attachment(owner, *parent, name="shared.pdf", isShared=True)
    internal = create_attachment(owner, *parent, build_image())

    assert list_names(assignment.customer, assignment.request_id) == ["own.pdf", "shared.pdf"]
    assert get_download_statuses(assignment.customer, internal) == {404}


def test_sharing_shows_a_file_without_the_staff_name(owner, assignment):
    attachment = create_attachment(owner, "request", assignment.request_id)

    owner.patch(f"/attachments/{attachment['id']}", {"isShared": True})

    assert assignment.customer.read(f"/attachments/{attachment['id']}")["createdByName"] is None


def test_customer_has_no_access_to_another_tenants_request(owner, assignment):
    parent = ("request", assignment.request_id)
    attachment = create_attachment(owner, *parent, build_image(), isShared=True)

    assert get_download_statuses(assignment.other_customer, attachment) == {404}
    assert post_file(assignment.other_customer, *parent).status_code == 422


def test_customer_has_no_access_to_files_of_own_contract(owner, assignment):
    contract_id = create_contract(owner, partyIds=[assignment.party_id])["id"]
    attachment = create_attachment(owner, "contract", contract_id, build_image())

    assert get_download_statuses(assignment.customer, attachment) == {404}
    assert post_file(assignment.customer, "contract", contract_id).status_code == 403


def test_technician_reads_only_files_of_assigned_requests(owner, assignment):
    attachment = create_attachment(owner, "request", assignment.request_id, build_image())

    assert get_download_statuses(assignment.technician, attachment) == {200}
    assert get_download_statuses(assignment.other_technician, attachment) == {404}


def test_technician_cannot_upload(assignment):
    assert post_file(assignment.technician, "request", assignment.request_id).status_code == 403


def test_upload_shown_to_the_customer_needs_the_edit_permission(server, owner, assignment):
    creator = server.add_member(owner, permissions={"requests": ["view", "create"]})

    response = post_file(creator, "request", assignment.request_id, isShared=True)

    assert response.status_code == 403


def test_contract_activity_lists_its_files(server, owner):
    viewer = server.add_member(owner, permissions={"contracts": ["view"]})
    contract_id = create_contract(owner)["id"]
    create_attachment(owner, "contract", contract_id)

    event = viewer.list_items(f"/contracts/{contract_id}/activity")[0]

    assert (event["entity"], event["label"]) == ("attachment", "lease.pdf")


def test_audit_log_shows_a_file_only_with_its_parent_screen(server, owner):
    auditor = server.add_member(owner, permissions={"audit": ["view"], "parties": ["view"]})
    create_attachment(owner, "party", create_party(owner)["id"], name="party.pdf")
    create_attachment(owner, "contract", create_contract(owner)["id"], name="contract.pdf")

    events = auditor.list_items("/audit-events", entity="attachment")

    assert [event["label"] for event in events] == ["party.pdf"]
