import asyncio
import json

RECEIVE_TIMEOUT_SEC = 20


class SocketClosedError(Exception):
    def __init__(self, code):
        super().__init__(f"socket closed with code {code}")
        self.code = code


class SocketClient:
    """A WebSocket client that calls the ASGI app directly, on the test's event loop."""

    def __init__(self, app):
        self._context = app.state.context
        self._to_server = asyncio.Queue()
        self._from_server = asyncio.Queue()
        scope = {"type": "websocket", "path": "/ws", "query_string": b"", "headers": []}
        self._to_server.put_nowait({"type": "websocket.connect"})
        self._task = asyncio.create_task(app(scope, self._to_server.get, self._from_server.put))

    def send_text(self, text):
        self._to_server.put_nowait({"type": "websocket.receive", "text": text})

    def send_event(self, event):
        self.send_text(json.dumps(event))

    async def receive_event(self, *event_types):
        """Returns the next event of one of `event_types`, discarding the events before it."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            while True:
                message = await self._from_server.get()
                if message["type"] == "websocket.close":
                    raise SocketClosedError(message["code"])
                if message["type"] == "websocket.send":
                    event = json.loads(message["text"])
                    if event["type"] in event_types:
                        return event

    async def send_request(self, event):
        """Sends `event` and returns its `ack` or `error`, discarding the events before that."""
        self.send_event({**event, "requestId": "request"})
        return await self.receive_event("ack", "error")

    async def drain_events(self, event_type=None):
        """Returns the unread events of `event_type` that the server has published so far."""
        await self._context.background_tasks.wait_until_idle()
        # Events arrive in order, so the reply to an unknown event marks the end.
        self.send_event({"type": "marker", "requestId": "marker"})
        events = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
            while True:
                event = json.loads((await self._from_server.get())["text"])
                if event.get("requestId") == "marker":
                    return events
                if event_type in (None, event["type"]):
                    events.append(event)

    async def wait_until_closed(self):
        """Returns the close code."""
        try:
            await self.receive_event()
        except SocketClosedError as error:
            return error.code

    async def close(self):
        self._to_server.put_nowait({"type": "websocket.disconnect", "code": 1000})
        await self._task
