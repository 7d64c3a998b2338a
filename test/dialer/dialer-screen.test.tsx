import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createCallRecord } from "@/dev/fake-backend/call-history-routes";
import { createColleague } from "@/dev/fake-backend/directory-routes";
import { createMe } from "@/dev/fake-backend/factories";

import { expectCallRequest } from "../support/expect-call-request";
import { renderApp } from "../support/render-app";
import { enterText, pressButton, pressRadio } from "../support/user-actions";

async function openDialer(arrange?) {
  const app = await renderApp({
    arrange(phone) {
      phone.backend.directory.colleagues = [createColleague()];
      arrange?.(phone);
    },
  });
  await pressButton("Open keypad");
  return app;
}

async function pressKeys(digits: string) {
  for (const digit of digits) fireEvent.press(await screen.findByLabelText(digit));
}

const getNumberInput = () => screen.getByLabelText("Number");

describe("Dialer", () => {
  it("formats the number as it is typed", async () => {
    await openDialer();

    await pressKeys("2025550143");

    expect(getNumberInput()).toHaveDisplayValue("(202) 555-0143");
  });

  it("cleans a pasted number", async () => {
    await openDialer();

    await enterText("Number", "\u202atel:+44 (0)20 7946 0018\u202c");

    expect(getNumberInput()).toHaveDisplayValue("+44 20 7946 0018");
  });

  it("enters a plus on a long press of 0", async () => {
    await openDialer();

    fireEvent(await screen.findByLabelText("0"), "longPress");

    expect(getNumberInput()).toHaveDisplayValue("+");
  });

  it("deletes the last digit", async () => {
    await openDialer();
    await pressKeys("123");

    await pressButton("Delete digit");

    expect(getNumberInput()).toHaveDisplayValue("12");
  });

  it("completes the number from a matching colleague", async () => {
    await openDialer();
    await pressKeys("10");

    await pressButton(/^Leo Martins/);

    expect(getNumberInput()).toHaveDisplayValue("102");
  });

  it("enters the number that was called last", async () => {
    await openDialer(({ backend }) => {
      backend.callHistory.records = [
        createCallRecord({ direction: "in", remoteNumber: "103" }),
        createCallRecord({ direction: "out", remoteNumber: "102" }),
      ];
    });

    await pressButton(/^Last called/);

    expect(getNumberInput()).toHaveDisplayValue("102");
  });

  it("starts a video call with a colleague", async () => {
    const { backend } = await openDialer();
    await pressKeys("102");

    await pressButton("Video call");

    await expectCallRequest(backend, { target: "102", isVideo: true });
  });

  it("says that a video call needs the camera permission", async () => {
    await openDialer(({ adapters }) => (adapters.permissions.statuses.camera = "denied"));
    await pressKeys("102");

    await pressButton("Video call");

    expect(await screen.findByText("Camera is off")).toBeOnTheScreen();
  });

  it("offers no video call to an outside number", async () => {
    await openDialer();

    await enterText("Number", "2025550143");

    expect(screen.queryByRole("button", { name: "Video call" })).toBeNull();
  });

  it("offers no video call while the company has video off", async () => {
    await openDialer(({ backend }) => {
      backend.auth.me = createMe({ companySettings: { videoEnabled: false } });
    });

    await pressKeys("102");

    await screen.findByRole("button", { name: /^Leo Martins/ });
    expect(screen.queryByRole("button", { name: "Video call" })).toBeNull();
  });

  it("calls with the chosen caller ID", async () => {
    const { backend } = await openDialer();
    await enterText("Number", "202 555 0143");
    await pressButton(/^Caller ID/);
    await pressRadio("(202) 555-0101");

    await pressButton("Call");

    await expectCallRequest(backend, { target: "+12025550143", callerId: "+12025550101" });
  });

  it("closes below the call screen once the call has started", async () => {
    const { services } = await openDialer();
    await pressKeys("102");

    await pressButton("Call");

    await waitFor(() =>
      expect(services.navigation.ref.getRootState().routes).toMatchObject([
        { name: "Tabs" },
        { name: "ActiveCall" },
      ]),
    );
  });

  it("disables the call button offline", async () => {
    const { setOnline } = await openDialer();
    await pressKeys("102");

    act(() => setOnline(false));

    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled();
  });

  it("hands an emergency number to the phone's dialer offline", async () => {
    const { adapters, setOnline } = await openDialer();
    act(() => setOnline(false));
    await pressKeys("911");

    await pressButton("Call");

    await waitFor(() => expect(adapters.links.dialedNumbers).toEqual(["911"]));
  });

  it("is filled by an outside link, which starts no call", async () => {
    const { adapters, services } = await renderApp();

    adapters.links.emitLink("tel:+1-202-555-0143");

    expect(await screen.findByLabelText("Number")).toHaveDisplayValue("+1 202 555 0143");
    expect(services.calls.store.getState().calls).toEqual([]);
  });
});
