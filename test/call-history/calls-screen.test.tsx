import { act, fireEvent, screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import { createColleague } from "@/dev/fake-backend/directory-routes";
import { FakeApiError } from "@/dev/fake-backend/router";

import { expectCallRequest } from "../support/expect-call-request";
import { openTab, pressButton } from "../support/user-actions";
import { createMissedRecord, renderCalls } from "./support";

describe("Calls", () => {
  it("says that there are no calls yet", async () => {
    await renderCalls([]);

    expect(await screen.findByText("No calls yet")).toBeOnTheScreen();
  });

  it("groups the records by day", async () => {
    const startedAt = dayjs().subtract(1, "day").toISOString();
    await renderCalls([createCallRecord(), createCallRecord(), createCallRecord({ startedAt })]);

    const headings = await screen.findAllByRole("heading", { name: /Today|Yesterday/ });

    expect(headings.map(({ props }) => props.children)).toEqual(["Today", "Yesterday"]);
  });

  it("lists only missed incoming calls under Missed", async () => {
    const unansweredRecord = createCallRecord({ direction: "out", result: "missed" });
    await renderCalls([createMissedRecord(), unansweredRecord]);
    await screen.findByText("No answer");

    fireEvent.press(screen.getByRole("tab", { name: "Missed" }));

    await screen.findByText("Dana Reyes");
    expect(screen.queryByText("No answer")).not.toBeOnTheScreen();
  });

  it.each([
    [{ result: "declined", endReason: "busy" }, "Line busy"],
    [{ result: "declined", endReason: "rejected" }, "Declined"],
    [{ result: "failed", endReason: "unknown_number" }, "Not in service"],
    [{ result: "failed", endReason: "failed" }, "Failed"],
  ] as const)("labels an outgoing call with %j as %s", async (fields, label) => {
    await renderCalls([createCallRecord({ direction: "out", ...fields })]);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it("follows the presence of a colleague who called", async () => {
    const leo = createColleague({ presence: "available" });
    const record = createCallRecord({ remoteUserId: leo.id, remoteNumber: leo.extension });
    const { socket } = await renderCalls([record], ({ backend }) => {
      backend.directory.colleagues = [leo];
    });
    await screen.findByLabelText(/^Leo Martins, .*, Available$/);

    socket.emit({
      type: "presence.changed",
      changes: [{ userId: leo.id, presence: "busy", statusNote: null }],
    });

    expect(await screen.findByLabelText(/^Leo Martins, .*, Busy$/)).toBeOnTheScreen();
  });

  it("calls back on a tap", async () => {
    const { backend } = await renderCalls([createMissedRecord()]);

    await pressButton(/^Dana Reyes, Missed/);

    await expectCallRequest(backend, { target: "+12025550143" });
  });

  it("opens the details on a long press", async () => {
    await renderCalls([createMissedRecord()]);

    fireEvent(await screen.findByRole("button", { name: /^Dana Reyes/ }), "longPress");

    expect(await screen.findByText("(202) 555-0143")).toBeOnTheScreen();
  });

  it("names a caller from the device contacts", async () => {
    await renderCalls([createMissedRecord()], ({ adapters }) => {
      adapters.contacts.contacts = [{ localId: "1", name: "Mom", numbers: ["202.555.0143"] }];
    });

    expect(await screen.findByText("Mom")).toBeOnTheScreen();
  });

  it("shows a record that the socket announces", async () => {
    const { backend } = await renderCalls([]);
    await screen.findByText("No calls yet");

    backend.callHistory.addRecord(createMissedRecord());

    expect(await screen.findByText("Dana Reyes")).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    const olderRecord = createCallRecord({ remoteName: "Older caller" });
    await renderCalls([createMissedRecord(), olderRecord], ({ backend }) => {
      backend.callHistory.pageSize = 1;
    });

    expect(await screen.findByText("Older caller")).toBeOnTheScreen();
  });

  it("counts a missed call on the tab", async () => {
    const { backend } = await renderCalls([]);

    backend.callHistory.addRecord(createMissedRecord());

    expect(await screen.findByLabelText("Calls, 1 new")).toBeOnTheScreen();
  });

  it("clears the badge when the user leaves the tab", async () => {
    await renderCalls([], ({ backend }) => (backend.callHistory.unseenMissedCount = 2));
    await screen.findByLabelText("Calls, 2 new");

    await openTab("Settings");

    expect(await screen.findByLabelText("Calls")).toBeOnTheScreen();
  });

  it("stays readable offline, with calling disabled", async () => {
    const { setOnline } = await renderCalls([createMissedRecord()]);
    await screen.findByText("Dana Reyes");

    act(() => setOnline(false));

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Dana Reyes/ })).toBeDisabled();
  });

  it("loads on Retry after a failure", async () => {
    const { backend } = await renderCalls([], ({ backend }) => {
      backend.router.handle("get", "/call-records", () => {
        throw new FakeApiError(400, "invalid_request");
      });
    });
    await screen.findByText("Couldn’t load this");
    backend.router.handle("get", "/call-records", () => ({ items: [], nextCursor: null }));

    await pressButton("Retry");

    expect(await screen.findByText("No calls yet")).toBeOnTheScreen();
  });
});
