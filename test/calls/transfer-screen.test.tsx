import { act, screen, waitFor } from "@testing-library/react-native";

import { createColleague } from "@/dev/fake-backend/directory-routes";
import { FakeApiError } from "@/dev/fake-backend/router";

import { enterText, pressButton, pressRadio } from "../support/user-actions";
import { renderActiveCall } from "./screen-support";

const TRANSFER_ROUTE = "/calls/{call_id}/transfer";

async function renderTransfer() {
  const app = await renderActiveCall({
    arrange({ backend }) {
      backend.directory.colleagues = [
        createColleague({ extension: "103", name: "Ana Silva", presence: "offline" }),
        createColleague({ extension: "104", name: "Zoe Adams", presence: "available" }),
      ];
    },
  });
  await pressButton("Transfer");
  return app;
}

describe("the transfer screen", () => {
  it("lists available colleagues first", async () => {
    await renderTransfer();

    const [firstRow] = await screen.findAllByRole("radio");

    expect(firstRow).toHaveAccessibleName(/Zoe Adams/);
  });

  it("shows each colleague's presence", async () => {
    await renderTransfer();

    expect(await screen.findByRole("radio", { name: /^Ana Silva, Offline/ })).toBeOnTheScreen();
  });

  it("transfers to a typed number", async () => {
    const { backend } = await renderTransfer();
    await enterText("Name or number", "202.555.0143");
    await pressRadio(/\(202\) 555-0143/);

    await pressButton("Transfer now");

    await waitFor(() =>
      expect(backend.router.getRequests("post", TRANSFER_ROUTE)).toMatchObject([
        { body: { target: "+12025550143" } },
      ]),
    );
  });

  it("confirms a transfer", async () => {
    await renderTransfer();
    await pressRadio(/Zoe Adams/);

    await pressButton("Transfer now");

    expect(await screen.findByText("Call transferred")).toBeOnTheScreen();
  });

  it("stays open and says why when the server refuses", async () => {
    const { backend } = await renderTransfer();
    backend.router.failNext("post", TRANSFER_ROUTE, new FakeApiError(422, "country_not_allowed"));
    await pressRadio(/Zoe Adams/);

    await pressButton("Transfer now");

    expect(await screen.findByText(/doesn’t allow calls to that country/)).toBeOnTheScreen();
    expect(screen.getByText("Transfer call")).toBeOnTheScreen();
  });

  it("returns to the caller when the consultation is canceled", async () => {
    await renderTransfer();
    await pressRadio(/Zoe Adams/);
    await pressButton("Consult first");

    await pressButton("Cancel");

    expect(await screen.findByRole("heading", { name: "Leo Park" })).toBeOnTheScreen();
  });

  it.each(["Transfer now", "Consult first"])("disables %s while offline", async (name) => {
    const { setOnline } = await renderTransfer();
    await pressRadio(/Zoe Adams/);

    await act(async () => setOnline(false));

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  it("asks for a number when there is no colleague to choose", async () => {
    await renderActiveCall({ arrange: ({ backend }) => (backend.directory.colleagues = []) });

    await pressButton("Transfer");

    expect(await screen.findByText("Type a number")).toBeOnTheScreen();
  });

  it("closes when the caller hangs up", async () => {
    const { backend, callId } = await renderTransfer();

    act(() => void backend.calls.endCall(callId, "remote_hung_up"));

    await waitFor(() => expect(screen.queryByText("Transfer call")).toBeNull());
  });
});
