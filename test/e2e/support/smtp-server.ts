import { createInterface } from "node:readline";

import { startPython } from "./processes";

export interface ReceivedMail {
  to: string;
  text: string;
}

/** Starts a real SMTP server on loopback. */
export async function startSmtpServer() {
  const server = startPython(["-m", "tests.support.smtp_server"]);
  const lines = createInterface(server.child.stdout)[Symbol.asyncIterator]();
  const readJsonLine = async () => JSON.parse((await lines.next()).value);
  const { port } = await readJsonLine();
  return {
    environment: {
      SMTP_HOST: "127.0.0.1",
      SMTP_PORT: String(port),
      SMTP_SECURITY: "none",
      SMTP_FROM: "deskline@example.com",
    },
    receiveMail: (): Promise<ReceivedMail> => readJsonLine(),
    stop: server.stop,
  };
}
