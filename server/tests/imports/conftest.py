import pytest


@pytest.fixture(autouse=True)
def fix_date(travel_to):
    travel_to("2027-01-10")
