import pytest

from tests.support.ledger import initialize_ledger


@pytest.fixture
def accounts(owner):
    """The ids of the standard accounts by code, in a ledger that starts on 2026-01-01."""
    return initialize_ledger(owner)
