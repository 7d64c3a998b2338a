import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { expect, type Browser, type Page } from "@playwright/test";

import { SERVER_DIRECTORY } from "./processes";
import type { ServerProcess } from "./server-process";

const ADMINISTRATOR_PASSWORD = "console test password";

export interface ConsoleUser {
  name: string;
  username: string;
  extension: string;
}

/** Runs the `deskline` command and returns its standard output. */
export async function runCommand(args: string[], environment: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(
    path.join(SERVER_DIRECTORY, ".venv/bin/deskline"),
    args,
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } },
  );
  return stdout;
}

/** The administrator's console in a desktop browser. */
export class AdminConsole {
  private constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  /** Creates an administrator with the `deskline` command and signs in. */
  static async open(browser: Browser, server: ServerProcess, username: string) {
    const environment = { ...server.environment, ADMIN_PASSWORD: ADMINISTRATOR_PASSWORD };
    await runCommand(["create-admin", username], environment);
    const page = await browser.newPage({ viewport: { width: 1280, height: 800 } });
    await page.goto(`${server.url}/admin/`);
    await page.getByLabel("Username").fill(username);
    await page.getByLabel("Password").fill(ADMINISTRATOR_PASSWORD);
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByRole("heading", { name: "Status" })).toBeVisible();
    return new AdminConsole(page, server.url);
  }

  async openPage(pagePath: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/admin/${pagePath}`);
  }

  async clickButton(name: string): Promise<void> {
    await this.page.getByRole("button", { name, exact: true }).click();
  }

  async submitUser({ name, username, extension }: ConsoleUser): Promise<void> {
    await this.openPage("users/create");
    await this.page.getByRole("textbox", { name: /^Name/ }).fill(name);
    await this.page.getByLabel("Extension").fill(extension);
    await this.page.getByLabel("Username").fill(username);
    await this.page.getByLabel("Email").fill(`${username}@example.com`);
    await this.clickButton("Save");
  }

  async openUser(name: string): Promise<void> {
    await this.openPage(`users/list?q=${encodeURIComponent(name)}`);
    await this.page.getByRole("cell", { name, exact: true }).click();
    await expect(this.page.getByRole("heading", { name })).toBeVisible();
  }

  /** Clicks an action, and then the button that confirms it. */
  async runAction(actionName: string, confirmName: string): Promise<void> {
    await this.page.getByText(actionName, { exact: true }).click();
    await this.page.getByRole("dialog").getByText(confirmName, { exact: true }).click();
  }
}
