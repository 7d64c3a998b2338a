import { existsSync } from "node:fs";

import type { LaunchOptions } from "@playwright/test";

import { findProgram } from "./programs";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(findProgram).find(Boolean) ??
    MACOS_PATHS.find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
  }
  return executablePath;
}

/** A native app sends no CORS preflight, which would add a round trip to a timed request. */
export const NO_PREFLIGHT_ARG = "--disable-web-security";

export function getLaunchOptions(...extraArgs: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      "--autoplay-policy=no-user-gesture-required",
      // Binds media sockets to the wildcard address, from which loopback is reachable.
      "--webrtc-ip-handling-policy=default_public_interface_only",
      "--disable-features=WebRtcHideLocalIpsWithMdns",
      "--disable-quic",
      ...extraArgs,
    ],
  };
}
