import { act, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { pressButton } from "../support/user-actions";

function renderWithDenied(name: string) {
  return renderApp({ arrange: ({ adapters }) => (adapters.permissions.statuses[name] = "denied") });
}

describe.each([
  ["microphone", "Microphone is off"],
  ["notifications", "Notifications are off"],
  ["phoneAccount", "Calling account is off"],
])("the banner for a denied %s permission", (name, title) => {
  it("opens system settings", async () => {
    const { adapters } = await renderWithDenied(name);

    await pressButton("Open settings");

    expect(adapters.permissions.openedSettings).toEqual([name]);
  });

  it("clears on return from system settings", async () => {
    const { adapters } = await renderWithDenied(name);
    await screen.findByText(title);

    adapters.permissions.statuses[name] = "granted";
    act(() => adapters.appLifecycle.setForeground(true));

    await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
  });
});
