"""Reads the live events of one actor."""

import uuid
from contextlib import contextmanager

from starlette.websockets import WebSocketDisconnect

from liwan.live.changes import CHANNEL_NAME, Change

REFETCH_EVENT = {"entity": None, "entityId": None}


class EventSocket:
    def __init__(self, server, actor, websocket):
        self.server = server
        self.actor = actor
        self.websocket = websocket

    def read_events(self):
        """Return the (entity, id) of each event so far. A final notification marks their end."""
        end_id = uuid.uuid4()
        change = Change(
            company_id=end_id,
            entity="membership",
            entity_id=end_id,
            affected_user_id=self.actor.user_id,
        )
        parameters = [CHANNEL_NAME, change.model_dump_json()]
        self.server.database.execute("SELECT pg_notify(%s, %s)", parameters)
        events = []
        while (event := self.websocket.receive_json())["entityId"] != str(end_id):
            events.append((event["entity"], event["entityId"]))
        return events

    def read_close_code(self):
        try:
            self.read_events()
        except WebSocketDisconnect as disconnect:
            return disconnect.code
        return None


@contextmanager
def open_event_socket(server, actor):
    with actor.client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": actor.token, "companyId": actor.company_id})
        assert websocket.receive_json() == REFETCH_EVENT
        socket = EventSocket(server, actor, websocket)
        # Discards the notifications of the test's setup that were still in transit.
        socket.read_events()
        yield socket
