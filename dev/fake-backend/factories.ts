import type { Schemas } from "@/lib/api/types";

type Me = Schemas["Me"];

/** Each part of `overrides` is merged into the default for that part. */
export function createMe(overrides: { [Part in keyof Me]?: Partial<Me[Part]> } = {}): Me {
  const id = overrides.account?.id ?? "00000000-0000-4000-8000-000000000101";
  return {
    account: { id, username: "maya", extensionId: id, role: "employee", ...overrides.account },
    extension: {
      id,
      number: "101",
      displayName: "Maya Chen",
      callerIds: ["+12025550100", "+12025550101"],
      defaultCallerId: "+12025550100",
      ...overrides.extension,
    },
    companySettings: {
      name: "Example Company",
      regionCode: "US",
      smsEnabled: true,
      recordingAllowed: true,
      transcriptionEnabled: true,
      videoEnabled: true,
      ...overrides.companySettings,
    },
    status: { status: "available", note: null, ...overrides.status },
    forwarding: { mode: "off", target: null, ringSec: 20, ...overrides.forwarding },
  };
}
