import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

/** The preview shows the widgets and the watch beside the phone in a window this wide. */
const WIDE_VIEWPORT = { width: 1280, height: 844 };

async function openPanel({ page }: Phone, name: "Widgets" | "Watch") {
  await page.setViewportSize(WIDE_VIEWPORT);
  return page.getByRole("region", { name });
}

test("the watch answers and hangs up a call @asterisk", async ({ openPhone }) => {
  const [caller, callee] = await Promise.all([openPhone(), openPhone()]);
  const watch = await openPanel(callee, "Watch");
  await caller.dialNumber(callee.user.extension);

  await watch.getByRole("button", { name: "Answer", exact: true }).click();
  await caller.expectTwoWayAudio(callee);

  await watch.getByRole("button", { name: "End call" }).click();
  await expect(caller.getButton("End call")).toBeHidden();
  await expect(watch.getByText("Available")).toBeVisible();
});

test("a tap on a favorite in the widget calls them", async ({ devApi, openPhone }) => {
  const toneHz = 2100;
  const [user, colleague] = await Promise.all([
    devApi.createUser(),
    devApi.createUser({ simulatedToneHz: toneHz }),
  ]);
  const accessToken = await devApi.createAccessToken(user);
  await devApi.fetchJson("PUT", `/colleagues/${colleague.id}/favorite`, undefined, accessToken);
  const phone = await openPhone(user);
  const widgets = await openPanel(phone, "Widgets");

  await widgets.getByRole("button", { name: `Call ${colleague.name}` }).click();

  await phone.expectTone({ toneHz });
});

test("a dial link from another app only fills the Dialer", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.launchApp({ link: "deskline://dial?number=8000&key=guessed" });

  await expect(phone.page.getByLabel("Number", { exact: true })).toHaveValue("8000");
  await expect(phone.getButton("End call")).toBeHidden();
});
