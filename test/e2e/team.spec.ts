import { expect, test } from "./support/fixtures";

test("a busy status shows on a colleague's Team within 5 s @acceptance-12", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const colleague = await openPhone();
  const { name, extension } = phone.user;
  await colleague.openTab("Team");
  await colleague.page.getByRole("searchbox").fill(extension);
  await expect(colleague.getButton(`${name}, Available, Ext. ${extension}`)).toBeVisible();

  await phone.tapButton("Your status, Available");
  await phone.page.getByRole("radio", { name: /^Busy/ }).click();

  await expect(colleague.getButton(`${name}, Busy, Ext. ${extension}`)).toBeVisible({
    timeout: 5_000,
  });
});

test("device contacts appear in no request and no socket frame", async ({
  createPhone,
  devApi,
}) => {
  const caller = { localId: "local-caller", name: "Quillfeather", numbers: ["202.555.0143"] };
  const bystander = { localId: "local-bystander", name: "Thistlewood", numbers: ["4155550188"] };
  const user = await devApi.createUser();
  const phone = await createPhone(user);
  const { page } = phone;
  const requests: string[] = [];
  const frames: string[] = [];
  page.on("request", (request) =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => frames.push(String(payload))),
  );
  await page.addInitScript(
    (json) => {
      sessionStorage.setItem("contacts", json);
      sessionStorage.setItem("permission.contacts", "granted");
    },
    JSON.stringify([caller, bystander]),
  );
  await phone.launchApp({ link: (await devApi.createSetupCode(user)).appLink });
  await phone.signIn();

  await test.step("search for a contact and star it", async () => {
    await phone.openTab("Team");
    await page.getByRole("searchbox").fill(bystander.name);
    await phone.tapButton(`More actions for ${bystander.name}`);
    await phone.tapButton("Add to favorites");
    await expect(page.getByRole("heading", { name: "Favorites" })).toBeVisible();
  });
  await test.step("call a contact, who is then named in the history", async () => {
    await page.getByRole("searchbox").fill(caller.name);
    await phone.tapButton(`Call ${caller.name}`);
    await expect.poll(() => page.evaluate(() => window.mediaProbe.isAudioReceived())).toBe(true);
    await phone.tapButton("End call");
    await phone.openTab("Calls");
    await expect(phone.getButton(`Details for ${caller.name}`)).toBeVisible();
  });

  const traffic = [...requests, ...frames].join("\n");
  // The number that the user chose to call is the one thing that the server must learn.
  expect(traffic).toContain("+12025550143");
  expect(frames).not.toHaveLength(0);
  expect(traffic).not.toMatch(/Quillfeather|Thistlewood|local-caller|local-bystander|555\D*0188/i);
});
