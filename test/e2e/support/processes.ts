import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");

export interface PythonProcess {
  child: ChildProcessWithoutNullStreams;
  /** Everything that the process has written to stdout and stderr. */
  getOutput(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the server's Python with `args`, in server/. */
export function startPython(
  args: string[],
  environment: Record<string, string> = {},
): PythonProcess {
  const child = spawn(path.join(SERVER_DIRECTORY, ".venv/bin/python"), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONUNBUFFERED: "1", ...environment },
  });
  const exitPromise = once(child, "exit");
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  return {
    child,
    getOutput: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exitPromise;
    },
  };
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
