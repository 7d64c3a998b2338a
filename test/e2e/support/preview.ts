import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { REPOSITORY_ROOT } from "./processes";

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Playwright's global set-up: exports the browser preview, unless PREVIEW_DIRECTORY names one. */
export default function exportPreview(): void {
  if (process.env.PREVIEW_DIRECTORY) return;
  const devDirectory = path.join(REPOSITORY_ROOT, "dev");
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", "dist/preview"], {
    cwd: devDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
  process.env.PREVIEW_DIRECTORY = path.join(devDirectory, "dist/preview");
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(process.env.PREVIEW_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
