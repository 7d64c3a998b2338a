import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";

import { createTestDatabase, type TestDatabase } from "./database";
import { findFreePort } from "./ports";
import { startPython, type PythonProcess } from "./processes";

const POLL_INTERVAL_MS = 100;

/** The preview's transport sends this address to the server under test. */
export const PUBLIC_URL = "https://phone.example.com";

/** A server entry point on its own port, database and data directory. */
export class ServerProcess {
  process!: PythonProcess;

  private constructor(
    private readonly moduleName: string,
    readonly environment: Record<string, string>,
    readonly database: TestDatabase,
  ) {}

  static async create(moduleName: string, environment: Record<string, string>) {
    const database = await createTestDatabase();
    const ownEnvironment = {
      DATABASE_URL: database.url,
      DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), "deskline-e2e-")),
      PORT: String(await findFreePort()),
    };
    return new ServerProcess(moduleName, { ...ownEnvironment, ...environment }, database);
  }

  get url(): string {
    return `http://127.0.0.1:${this.environment.PORT}`;
  }

  /** Resolves once the server answers requests. It can be called again after `process.stop`. */
  async start(): Promise<void> {
    this.process = startPython(["-m", this.moduleName], this.environment);
    while (!(await this.isListening())) {
      if (this.process.child.exitCode !== null) {
        throw new Error(`${this.moduleName} exited during start-up:\n${this.process.getOutput()}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async dispose(): Promise<void> {
    await this.process.stop();
    await this.database.drop();
    await rm(this.environment.DATA_DIRECTORY!, { recursive: true });
  }

  private isListening(): Promise<boolean> {
    return fetch(`${this.url}/me`).then(
      () => true,
      () => false,
    );
  }
}

/** Starts the production entry on an empty database. `environment` names its Asterisk. */
export async function startProductionServer(environment: Record<string, string>) {
  const server = await ServerProcess.create("deskline.main", {
    PUBLIC_URL,
    SECRET_KEY: randomBytes(32).toString("hex"),
    ...environment,
  });
  await server.start();
  return server;
}
