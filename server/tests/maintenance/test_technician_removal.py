import pytest

from tests.support.maintenance import create_visit
from tests.support.server import PASSWORD


@pytest.fixture
def visit_path(owner, technician):
    path = f"/visits/{create_visit(owner)['id']}"
    owner.create(f"{path}/confirm", {"technicianId": technician.membership_id})
    return path


def read_assignment(actor, visit_path):
    visit = actor.read(visit_path)
    return visit["status"], visit["technicianId"]


def test_removal_returns_a_future_visit_to_requested(owner, technician, visit_path):
    owner.delete(f"/memberships/{technician.membership_id}")

    assert read_assignment(owner, visit_path) == ("requested", None)


def test_account_deletion_returns_a_future_visit_to_requested(owner, technician, visit_path):
    technician.request("DELETE", "/me", {"password": PASSWORD})

    assert read_assignment(owner, visit_path) == ("requested", None)


def test_removal_keeps_the_technician_of_a_past_visit(owner, technician, visit_path, travel_to):
    travel_to("2027-01-12")

    owner.delete(f"/memberships/{technician.membership_id}")

    assert read_assignment(owner, visit_path) == ("confirmed", technician.membership_id)


def test_clearing_the_flag_returns_a_future_visit_to_requested(owner, technician, visit_path):
    owner.patch(f"/memberships/{technician.membership_id}", {"isTechnician": False})

    assert read_assignment(owner, visit_path) == ("requested", None)


def test_other_change_of_a_technician_keeps_the_visit(owner, technician, visit_path):
    owner.patch(f"/memberships/{technician.membership_id}", {"isSupervisor": True})

    assert read_assignment(owner, visit_path) == ("confirmed", technician.membership_id)
