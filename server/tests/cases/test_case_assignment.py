import pytest

from tests.support.actor import get_field_errors
from tests.support.cases import create_case
from tests.support.factories import create_party
from tests.support.mail import list_mail


@pytest.fixture
def lawyer(server, owner):
    return server.add_member(owner, permissions={"cases": ["edit"]})


def list_subjects(server, actor):
    return [mail["subject"] for mail in list_mail(server, actor.email)]


def test_assignee_gets_a_mail_with_the_claim(server, owner, lawyer):
    create_case(owner, assigneeId=lawyer.membership_id, claimAmount="1350.5")

    [mail] = list_mail(server, lawyer.email)

    assert "Claim amount: KWD 1,350.500" in mail["text"]


def test_mail_is_in_the_language_of_the_assignee(server, owner, lawyer):
    lawyer.patch("/me", {"locale": "ar"})

    create_case(owner, assigneeId=lawyer.membership_id)

    assert list_subjects(server, lawyer)[0].startswith("أُسندت إليك قضية")


def test_title_stays_text_in_the_html_mail(server, owner, lawyer):
    create_case(owner, assigneeId=lawyer.membership_id, title="<b>{claim}</b>")

    assert "&lt;b&gt;{claim}&lt;/b&gt;" in list_mail(server, lawyer.email)[0]["html"]


def test_only_a_changed_assignee_gets_a_mail(server, owner, lawyer):
    path = f"/cases/{create_case(owner)['id']}"

    owner.patch(path, {"assigneeId": lawyer.membership_id})
    owner.patch(path, {"assigneeId": lawyer.membership_id, "title": "Appeal"})

    assert len(list_subjects(server, lawyer)) == 1


def test_self_assignment_sends_no_mail(server, owner):
    create_case(owner, assigneeId=owner.membership_id)

    assert list_subjects(server, owner) == []


def test_member_who_cannot_view_cases_cannot_be_assigned(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    response = owner.post("/cases", {"title": "Claim", "assigneeId": member.membership_id})

    assert get_field_errors(response) == {"assigneeId": "not_allowed"}


def test_customer_cannot_be_assigned(server, owner):
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])

    response = owner.post("/cases", {"title": "Claim", "assigneeId": customer.membership_id})

    assert get_field_errors(response) == {"assigneeId": "not_found"}
