from contextlib import ExitStack

import pytest

from tests.support.events import open_event_socket


@pytest.fixture
def connect(server):
    """Open a socket for an actor, and close it after the test."""
    with ExitStack() as stack:
        yield lambda actor: stack.enter_context(open_event_socket(server, actor))
