import pytest

from tests.support.mail import list_mail
from tests.support.maintenance import add_technician, create_request, create_visit


def list_subjects(server, actor):
    return [mail["subject"] for mail in list_mail(server, actor.email)]


@pytest.mark.parametrize(
    ("action", "body", "subject"),
    [
        ("confirm", {}, "Visit confirmed: Monday 11 January 2027, 10:00 AM"),
        ("cancel", {}, "Visit cancelled: Monday 11 January 2027, 10:00 AM"),
        (
            "reschedule",
            {"start": "2027-01-11T21:30:00Z"},
            "Visit moved to Tuesday 12 January 2027, 12:30 AM",
        ),
    ],
)
def test_customer_and_technician_are_mailed_the_local_time(
    server, owner, tenant, technician, action, body, subject
):
    request = create_request(tenant.actor, tenant.unit_id)
    visit = create_visit(owner, requestId=request["id"], technicianId=technician.membership_id)

    owner.create(f"/visits/{visit['id']}/{action}", body)

    assert list_subjects(server, tenant.actor) == list_subjects(server, technician) == [subject]


def test_mail_is_in_the_language_and_digits_of_its_recipient(server, owner, tenant):
    tenant.actor.patch("/me", {"locale": "ar"})
    visit = create_visit(tenant.actor, unitId=tenant.unit_id)

    owner.create(f"/visits/{visit['id']}/confirm")

    [subject] = list_subjects(server, tenant.actor)
    assert subject == "تم تأكيد الزيارة: الاثنين ١١ يناير ٢٠٢٧، ١٠:٠٠ ص"


def test_tenant_is_not_mailed_about_an_unshared_visit(server, owner, tenant):
    visit = create_visit(owner, unitId=tenant.unit_id)

    owner.create(f"/visits/{visit['id']}/confirm")

    assert list_subjects(server, tenant.actor) == []


def test_replaced_technician_is_told(server, owner, technician):
    path = f"/visits/{create_visit(owner)['id']}/confirm"
    owner.create(path, {"technicianId": technician.membership_id})

    owner.create(path, {"technicianId": add_technician(server, owner).membership_id})

    assert list_subjects(server, technician)[-1].startswith("Visit no longer assigned to you")


def test_assignee_is_mailed_once(server, owner):
    member = server.add_member(owner, permissions={"requests": ["view"]})
    path = f"/requests/{create_request(owner)['id']}"

    for _ in range(2):
        owner.patch(path, {"assigneeId": member.membership_id})

    assert list_subjects(server, member) == ["Request R-0001 is assigned to you"]


def test_assignee_who_cannot_view_requests_is_not_mailed(server, owner):
    member = server.add_member(owner, permissions={"cheques": ["view"]})

    create_request(owner, assigneeId=member.membership_id)

    assert list_subjects(server, member) == []
