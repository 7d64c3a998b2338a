import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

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
  const child = spawn(PYTHON_PATH, args, {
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
