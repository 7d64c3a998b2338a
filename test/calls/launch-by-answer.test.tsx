import { act, screen } from "@testing-library/react-native";

import { RootNavigator } from "@/app/navigation/root-navigator";
import { MAX_FIRST_RENDER_DELAY_MS } from "@/hooks/use-is-answering-at-launch";

import { renderWithProviders } from "../support/render";
import { restartTestApp, type TestApp } from "../support/test-app";
import { advanceTime, createIdleApp, ringWithoutSocket, showSystemCall } from "./support";

const queryEndButton = () => screen.queryByRole("button", { name: "End call" });

function leaveAnswersPending({ backend }: TestApp) {
  backend.router.handle("post", "/calls/{call_id}/answer", () => new Promise(() => {}));
}

async function launchByAnswer(previousApp: TestApp) {
  const callId = ringWithoutSocket(previousApp);
  const app = restartTestApp(previousApp, (phone) => {
    showSystemCall(phone, callId);
    phone.adapters.systemCallUi.emit({ type: "answer", callId });
  });
  renderWithProviders(app, <RootNavigator />);
  await act(() => advanceTime(10));
}

describe("a launch by Answer", () => {
  it("renders no screen while the answer request is pending", async () => {
    const app = await createIdleApp();
    leaveAnswersPending(app);

    await launchByAnswer(app);

    expect(screen.queryAllByRole("button")).toEqual([]);
  });

  it("shows the call once the server has responded", async () => {
    await launchByAnswer(await createIdleApp());

    expect(queryEndButton()).toBeOnTheScreen();
  });

  it("shows the call after the maximum delay without a response", async () => {
    const app = await createIdleApp();
    leaveAnswersPending(app);
    await launchByAnswer(app);

    await act(() => advanceTime(MAX_FIRST_RENDER_DELAY_MS));

    expect(queryEndButton()).toBeOnTheScreen();
  });
});

it("keeps the screens when a running app answers", async () => {
  const app = await createIdleApp();
  leaveAnswersPending(app);
  renderWithProviders(app, <RootNavigator />);

  await act(async () => {
    app.adapters.systemCallUi.emit({ type: "answer", callId: app.backend.calls.ringUser().id });
    await advanceTime(10);
  });

  expect(queryEndButton()).toBeOnTheScreen();
});
