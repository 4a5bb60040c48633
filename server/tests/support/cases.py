"""Creates cases and hearings through the API."""

from tests.support.factories import get_relative_date


def create_case(actor, **fields):
    return actor.create("/cases", {"title": "Eviction claim", **fields})


def create_hearing(actor, case, day_count=3, **fields):
    """Create a hearing at 10:00 in Kuwait, `day_count` days from today."""
    date_time = f"{get_relative_date(day_count)}T07:00:00Z"
    body = {"caseId": case["id"], "dateTime": date_time, "court": "Hawally Rental Court", **fields}
    return actor.create("/hearings", body)
