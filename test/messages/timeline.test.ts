import { buildTimeline } from "@/lib/messages/timeline";

/** Takes `[senderId, local time]` pairs, oldest first, and returns the rows in that order. */
function buildRows(entries, options = {}) {
  const messages = entries.map(([senderId, time], index) => ({
    id: `message-${index}`,
    clientMessageId: `client-${index}`,
    sequence: index + 1,
    senderId,
    senderName: senderId,
    sentAt: new Date(`2027-01-${time}`).toISOString(),
    state: "sent",
  }));
  const input = { messages: messages.reverse(), outboxItems: [], userId: "me", ...options };
  return buildTimeline(input).reverse();
}

describe("buildTimeline", () => {
  it.each([
    ["one sender within five minutes", ["leo", "10T09:05"], false],
    ["a pause of six minutes", ["leo", "10T09:06"], true],
    ["another sender", ["me", "10T09:00"], true],
  ])("groups by %s", (_, secondEntry, isNewGroup) => {
    const [first, second] = buildRows([["leo", "10T09:00"], secondEntry]);

    expect([first.isLastInGroup, second.isFirstInGroup]).toEqual([isNewGroup, isNewGroup]);
  });

  it("starts a day at local midnight", () => {
    const rows = buildRows([
      ["leo", "10T23:58"],
      ["leo", "10T23:59"],
      ["leo", "11T00:00"],
    ]);

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  it("marks the first unread message from someone else", () => {
    const entries = ["leo", "me", "leo", "leo"].map((senderId) => [senderId, "10T09:00"]);

    const rows = buildRows(entries, { unreadRange: { afterSequence: 1, lastSequence: 4 } });

    expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, true, false]);
  });

  it("shows one bubble for a message that is both stored and in the outbox", () => {
    const outboxItems = [{ clientMessageId: "client-0", state: "sending" }];

    const rows = buildRows([["me", "10T09:00"]], { outboxItems });

    expect(rows).toMatchObject([{ key: "client-0", state: "sent" }]);
  });
});
