import { waitFor } from "@testing-library/react-native";

import type { FakeBackend } from "@/dev/fake-backend/fake-backend";

/** Waits until the app has started exactly one call, whose request contains `body`. */
export async function expectCallRequest(backend: FakeBackend, body: object) {
  await waitFor(() =>
    expect(backend.router.getRequests("post", "/calls")).toMatchObject([{ body }]),
  );
}
