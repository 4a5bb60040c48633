import pytest

from tests.support.maintenance import TODAY


@pytest.fixture(autouse=True)
def set_clock(travel_to):
    travel_to(TODAY)
