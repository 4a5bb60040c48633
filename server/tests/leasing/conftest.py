import pytest


@pytest.fixture(autouse=True)
def set_clock(travel_to):
    travel_to("2027-05-10")
