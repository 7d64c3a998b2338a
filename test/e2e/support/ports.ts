import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

// Below the ports of the server's tests, and below the ephemeral range, where any new socket
// could take a port before the process that is meant to listen on it has started.
const MIN_PORT = 11_000;
const MAX_PORT = 20_000;

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, "127.0.0.1"), "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  return (await isPortFree(port)) ? port : findFreePort();
}
