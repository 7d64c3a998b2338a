import type { Schemas } from "@/lib/api/types";

export interface TestUser {
  id: string;
  name: string;
  username: string;
  extension: string;
  password: string;
}

export interface UserOptions {
  name?: string;
  role?: "employee" | "supervisor";
  callerIds?: string[];
  hasPassword?: boolean;
  /** Gives the user a simulated phone that answers every call and plays this tone. */
  simulatedToneHz?: number;
}

export interface SetupCode {
  /** The content of the QR code. */
  text: string;
  link: string;
  appLink: string;
}

export interface SentPush {
  payload: Schemas["IncomingCallPush"];
  sentAtMs: number;
}

/** The routes that the server's dev entry adds for tests. */
export class DevApi {
  constructor(private readonly serverUrl: string) {}

  /** Sends `body` as JSON to `path` under /dev/api. */
  sendRequest<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    return this.fetchJson(method, `/dev/api${path}`, body);
  }

  /** Calls the product's own API, as the device that holds `accessToken`. */
  async fetchJson<Result>(method: string, path: string, body?: object, accessToken?: string) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  createUser(options: UserOptions = {}): Promise<TestUser> {
    return this.sendRequest("POST", "/users", options);
  }

  createSetupCode(user: TestUser, options: { isExpired?: boolean } = {}): Promise<SetupCode> {
    return this.sendRequest("POST", `/users/${user.id}/setup-code`, options);
  }

  /** Signs `user` in on a device that has no app, for `fetchJson`. */
  async createAccessToken({ username, password }: TestUser): Promise<string> {
    const body = { username, password };
    const tokens = await this.fetchJson<Schemas["TokenPair"]>("POST", "/auth/login", body);
    return tokens.accessToken;
  }

  /** Returns the call pushes that the server has sent to `user`, oldest first. */
  async listCallPushes(user: TestUser): Promise<SentPush[]> {
    const pushes = await this.sendRequest<SentPush[]>("GET", `/pushes?userId=${user.id}`);
    return pushes.filter(({ payload }) => payload.type === "incoming_call");
  }

  updateCompany(settings: Partial<Schemas["CompanySettings"]>): Promise<void> {
    return this.sendRequest("PATCH", "/company", settings);
  }
}
