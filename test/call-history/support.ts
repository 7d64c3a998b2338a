import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import type { CallRecord } from "@/lib/call-history/call-record";

import { renderApp } from "../support/render-app";
import type { TestAppOptions } from "../support/test-app";

export const createMissedRecord = () =>
  createCallRecord({ remoteName: "Dana Reyes", result: "missed" });

export function renderCalls(records: CallRecord[], arrange?: TestAppOptions["arrange"]) {
  return renderApp({
    arrange(phone) {
      phone.backend.callHistory.records = records;
      arrange?.(phone);
    },
  });
}
