import { once } from "node:events";
import { createInterface } from "node:readline";

import { startPython } from "./processes";

export interface AsteriskInstance {
  /** The settings that point the Deskline server at this instance. */
  environment: Record<string, string>;
  /** Holds its configuration in etc/ and its certificate in keys/. */
  directory: string;
  stop(): Promise<void>;
}

/** Starts a private Asterisk through the server's launcher, which documents `launcherArgs`. */
export async function startAsterisk(launcherArgs: string[] = []): Promise<AsteriskInstance> {
  const launcher = startPython(["-m", "tests.support.run_asterisk", ...launcherArgs]);
  const [line] = await Promise.race([
    once(createInterface(launcher.child.stdout), "line"),
    once(launcher.child, "close"),
  ]);
  if (typeof line !== "string") throw new Error(`Asterisk did not start:\n${launcher.getOutput()}`);
  return { ...JSON.parse(line), stop: launcher.stop };
}
