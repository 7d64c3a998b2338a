import type { Transport } from "@/lib/adapters/transport";
import { createTransport } from "@/lib/api/create-transport";

export const DEMO_SERVER_URL = "https://phone.example.com";
export const LOCAL_SERVER_PORT = 8000;

/** Creates a transport that sends the demo company's traffic to `localServerUrl`. */
export function createLocalTransport(localServerUrl: string): Transport {
  const demoSocketUrl = DEMO_SERVER_URL.replace(/^http/, "ws");
  const localSocketUrl = localServerUrl.replace(/^http/, "ws");
  return {
    ...createTransport(),
    resolveUrl: (url) =>
      url
        .replace(`${DEMO_SERVER_URL}/`, `${localServerUrl}/`)
        .replace(`${demoSocketUrl}/`, `${localSocketUrl}/`),
  };
}
