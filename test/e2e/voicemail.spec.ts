import { expect, test } from "./support/fixtures";
import { callAndDecline, probePlayers, recordGreeting, speakAfterBeep } from "./support/voicemail";

test("callers hear the active greeting and leave a message @acceptance-10 @asterisk", async ({
  openPhone,
}) => {
  const [caller, owner] = await Promise.all([openPhone(), openPhone()]);
  await owner.openTab("Voicemail");
  await owner.tapButton("Greetings");
  await recordGreeting(owner, 10);
  await owner.page.getByRole("radio", { name: /1\d sec/ }).click();
  await expect(owner.page.getByRole("radio", { name: /Active · 1\d sec/ })).toBeChecked();
  await owner.page.getByLabel(/back$/i).click();

  await callAndDecline(caller, owner);
  await caller.expectTone(owner);
  await speakAfterBeep(caller, 3);
  await caller.tapButton("End call");

  await expect(owner.page.getByRole("tab", { name: "Voicemail, 1 new" })).toBeVisible();
  await probePlayers(owner);
  await owner.tapButton(`Play voicemail from ${caller.user.name}`);
  await owner.expectTone(caller);
});
