import pytest


@pytest.fixture(autouse=True)
def start_in_may(travel_to):
    travel_to("2027-05-10")
