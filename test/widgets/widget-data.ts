export function createWidgetData(overrides = {}) {
  return {
    favorites: [{ id: "leo", name: "Leo Park", numbers: ["102"] }],
    missedCalls: [{ name: "Dana Cole", number: "+12025550143", startedAt: "2027-01-08T14:05:00Z" }],
    unreadVoicemailCount: 2,
    callKey: "key-1",
    ...overrides,
  };
}
