import pytest

from tests.support.maintenance import TODAY, add_technician, add_tenant


@pytest.fixture(autouse=True)
def set_clock(travel_to):
    travel_to(TODAY)


@pytest.fixture
def tenant(server, owner):
    return add_tenant(server, owner)


@pytest.fixture
def technician(server, owner):
    return add_technician(server, owner)
