"""Drives calls through the API, as the app does."""

from uuid import uuid4


class ApiCallError(Exception):
    """Its text is the error code, for `pytest.raises(match=...)`."""


def create_sdp_offer(*, is_video=False):
    sections = [("audio", "opus/48000/2"), *([("video", "VP8/90000")] if is_video else [])]
    lines = ["v=0", "a=ice-ufrag:a", "a=ice-pwd:b", "a=fingerprint:sha-256 00", "a=setup:actpass"]
    for kind, codec in sections:
        lines += [f"m={kind} 9 UDP/TLS/RTP/SAVPF 96", f"a=rtpmap:96 {codec}"]
    return "\r\n".join(lines)


class PhoneClient:
    """One signed-in device. Each request returns once the server has finished all its effects."""

    def __init__(self, harness, device):
        self.harness = harness
        self.device = device
        self.user = device.user
        self.extension = device.user.extension

    async def send_request(self, method, path, body=None, **parameters):
        response = await self.device.request(method, path, json=body, params=parameters)
        await self.harness.wait_until_idle()
        if response.is_error:
            raise ApiCallError(response.json()["code"])
        return response.json() if response.content else None

    async def start_call(self, target, *, path="/calls", **fields):
        call = CallClient(self, fields.get("callId") or str(uuid4()))
        await self.harness.open_leg(call, path, {"callId": call.id, "target": target, **fields})
        return call

    async def list_calls(self):
        await self.harness.wait_until_idle()
        return await self.send_request("GET", "/calls/active")

    async def find_ringing_call(self):
        for call in await self.list_calls():
            if (call["direction"], call["state"]) == ("in", "ringing"):
                return CallClient(self, call["id"])
        return None

    async def answer_call(self):
        call = await self.find_ringing_call()
        await call.answer()
        return call

    async def connect_call(self, callee, **fields):
        """Returns this phone's call and the callee's."""
        return await self.start_call(callee.extension, **fields), await callee.answer_call()

    async def list_records(self, **parameters):
        await self.harness.wait_until_idle()
        return (await self.send_request("GET", "/call-records", **parameters))["items"]

    async def list_results(self):
        """Returns (direction, result, remote number) for each record, oldest first."""
        records = reversed(await self.list_records())
        return [(item["direction"], item["result"], item["remoteNumber"]) for item in records]


class CallClient:
    def __init__(self, phone, call_id):
        self.phone = phone
        self.id = call_id
        self.path = f"/calls/{call_id}"
        # The harness sets it to the media of the newest leg.
        self.leg = None

    async def get_fields(self, *names):
        """Returns one field of the call, or a tuple of several."""
        await self.phone.harness.wait_until_idle()
        call = await self.phone.send_request("GET", self.path)
        return call[names[0]] if len(names) == 1 else tuple(call[name] for name in names)

    async def send_command(self, name, **body):
        method = "PUT" if name in ("recording", "video") else "POST"
        return await self.phone.send_request(method, f"{self.path}/{name}", body or None)

    async def hang_up(self):
        return await self.send_command("hang-up")

    async def answer(self):
        await self.phone.harness.open_leg(self, f"{self.path}/answer", {})

    async def prepare_leg(self):
        await self.phone.harness.open_leg(self, f"{self.path}/prepared-leg", {})

    async def answer_on_prepared_leg(self):
        await self.send_command("prepared-leg/answer", legId=self.leg.id)

    async def replace_leg(self, *, is_video=False):
        await self.phone.harness.open_leg(self, f"{self.path}/media", {}, is_video=is_video)

    async def start_consultation(self, target):
        return await self.phone.start_call(target, path=f"{self.path}/consultation")
