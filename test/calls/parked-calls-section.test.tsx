import { act, waitFor } from "@testing-library/react-native";

import { ParkedCallsSection } from "@/components/call/parked-calls-section";

import { expectCallRequest } from "../support/expect-call-request";
import { renderScreen } from "../support/render";
import { pressButton } from "../support/user-actions";

const PARKED_CALL = {
  slot: 702,
  callId: "00000000-0000-4000-8000-000000000702",
  parkedAt: new Date().toISOString(),
  parkedByName: "Priya Nair",
  remoteNumber: "+12025550143",
  remoteName: "Dana Reyes",
};

describe("a parked call", () => {
  it("is picked up by dialing its slot", async () => {
    const { backend, socket } = await renderScreen(<ParkedCallsSection />);
    await waitFor(() => expect(backend.router.getRequests("get", "/parked-calls")).toHaveLength(1));
    act(() => socket.emit({ type: "parking.changed", parkedCalls: [PARKED_CALL] }));

    await pressButton("Pick up Dana Reyes from slot 702");

    await expectCallRequest(backend, { target: "702" });
  });
});
