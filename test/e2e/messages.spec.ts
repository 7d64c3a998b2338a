import { attachFile, getTimeline, openChat, sendMessage } from "./support/chat";
import { expect, test } from "./support/fixtures";

const BYTES_PER_MB = 1024 * 1024;

test("a 30 MB file is refused with a toast and creates no message @acceptance-08", async ({
  devApi,
  openPhone,
  server,
}) => {
  const colleague = await devApi.createUser();
  const phone = await openPhone();
  await openChat(phone, colleague);

  const buffer = Buffer.alloc(30 * BYTES_PER_MB);
  await attachFile(phone, { name: "archive.zip", mimeType: "application/zip", buffer });

  await expect(phone.page.getByText("That file is too large. The limit is 25 MB.")).toBeVisible();
  await expect(phone.page.getByRole("heading", { name: "No messages yet" })).toBeVisible();
  const sql = "SELECT id FROM messages WHERE sender_id = $1";
  expect((await server.database.query(sql, [phone.user.id])).rows).toEqual([]);
});

test("a message written offline is sending, then sent after reconnecting @acceptance-09", async ({
  openPhone,
}) => {
  const text = "On my way 🚕 مع السلامة";
  const recipient = await openPhone();
  const sender = await openPhone();
  await openChat(sender, recipient.user);
  await expect(sender.page.getByRole("heading", { name: "No messages yet" })).toBeVisible();

  await sender.page.context().setOffline(true);
  await sendMessage(sender, text);
  await expect(getTimeline(sender).getByText("Sending…")).toBeVisible();
  await sender.page.context().setOffline(false);

  await expect(getTimeline(sender).getByText("Sent", { exact: true })).toBeVisible();
  await recipient.openTab("Messages, 1 new");
  await recipient.tapButton(new RegExp(`1 unread, ${text}`));
  await expect(getTimeline(recipient).getByText(text)).toHaveCount(1);
});

test("a photo is uploaded and shown inline on the other phone", async ({ openPhone }) => {
  const recipient = await openPhone();
  const sender = await openPhone();
  await openChat(recipient, sender.user);
  await openChat(sender, recipient.user);
  const buffer = await sender.page.screenshot();

  await attachFile(sender, { name: "écran 1.png", mimeType: "image/png", buffer });

  const image = recipient.getButton("Photo: écran 1.png").locator("img");
  await expect(image).toHaveJSProperty("naturalWidth", 390);
});

test("an SMS goes out and its reply joins the same thread", async ({ devApi, openPhone }) => {
  const companyNumber = "+12025550171";
  await devApi.updateCompany({ smsEnabled: true });
  const phone = await openPhone({ callerIds: [companyNumber] });
  await phone.openTab("Messages");
  await phone.openTab("SMS");
  await phone.getButton("New SMS").first().click();
  await phone.page.getByLabel("To", { exact: true }).fill("202.555.0143");
  await phone.tapButton("Text (202) 555-0143");
  await sendMessage(phone, "Your order is ready");
  await expect(getTimeline(phone).getByText("Sent", { exact: true })).toBeVisible();

  const reply = { fromNumber: "+12025550143", toNumber: companyNumber, text: "Thanks!" };
  await devApi.sendRequest("POST", "/inbound-sms", reply);

  await expect(getTimeline(phone).getByText("Thanks!")).toBeVisible();
});
