import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

async function chooseTransferTarget(transferor: Phone, { user }: Phone) {
  await transferor.tapButton("Transfer");
  await transferor.page.getByRole("searchbox", { name: "Name or number" }).fill(user.extension);
  await transferor.page.getByRole("radio", { name: user.name }).click();
}

test.describe("three phones @asterisk", () => {
  let caller: Phone;
  let transferor: Phone;
  let colleague: Phone;

  test.beforeEach(async ({ openPhone }) => {
    [caller, transferor, colleague] = await Promise.all([openPhone(), openPhone(), openPhone()]);
    await caller.connectCall(transferor);
  });

  test("an attended transfer connects the caller to the colleague @acceptance-05", async () => {
    await chooseTransferTarget(transferor, colleague);
    await transferor.tapButton("Consult first");
    await colleague.tapButton("Answer");
    await transferor.expectTwoWayAudio(colleague);
    await Promise.all([caller.expectNoTone(transferor), caller.expectNoTone(colleague)]);

    await transferor.tapButton("Complete");

    await caller.expectTwoWayAudio(colleague);
    await expect(caller.page.getByRole("heading", { name: colleague.user.name })).toBeVisible();
    await expect(
      transferor.page.getByRole("heading", { name: "Calls", exact: true }),
    ).toBeVisible();
    expect(await transferor.page.evaluate(() => window.mediaProbe.isMicrophoneOpen())).toBe(false);
  });

  test("a blind transfer connects the caller to the colleague", async () => {
    await chooseTransferTarget(transferor, colleague);

    await transferor.tapButton("Transfer now");
    await colleague.tapButton("Answer");

    await caller.expectTwoWayAudio(colleague);
    await caller.expectNoTone(transferor);
  });

  test("another phone picks up a parked call", async () => {
    await transferor.tapButton("Park");
    await expect(transferor.page.getByText("701", { exact: true }).last()).toBeVisible();
    await caller.expectNoTone(transferor);

    await colleague.tapButton(`Pick up ${caller.user.name} from slot 701`);

    await caller.expectTwoWayAudio(colleague);
  });
});
