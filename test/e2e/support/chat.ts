import type { TestUser } from "./dev-api";
import type { Phone } from "./phone";

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Goes from any tab to the chat with `colleague`. */
export async function openChat(phone: Phone, colleague: TestUser): Promise<void> {
  await phone.openTab("Messages");
  await phone.getButton("New chat").first().click();
  await phone.page.getByRole("searchbox", { name: "Search colleagues" }).fill(colleague.extension);
  await phone.tapButton(new RegExp(`Ext. ${colleague.extension}$`));
}

export function getComposer(phone: Phone) {
  return phone.page.getByRole("textbox", { name: /^(Message|Text message)$/ });
}

/** The open conversation's bubbles, apart from the conversation list behind them. */
export function getTimeline(phone: Phone) {
  return phone.page.getByLabel("Conversation", { exact: true });
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await getComposer(phone).fill(text);
  await phone.tapButton("Send");
}

export async function attachFile(phone: Phone, file: FilePayload): Promise<void> {
  await phone.tapButton("Attach");
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tapButton("File");
  await (await fileChooser).setFiles(file);
}
