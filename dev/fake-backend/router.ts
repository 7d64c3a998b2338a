import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { Method, PathFor, RequestData, ResponseBody, Schemas } from "@/lib/api/types";
import { parseJson } from "@/lib/json";
import { createListeners } from "@/lib/listeners";
import type { ClientEvent, ServerEvent } from "@/lib/realtime/events";

/** Thrown by a handler to answer with the server's error shape. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas["ErrorCode"],
  ) {
    super(code);
  }
}

export interface RecordedRequest {
  method: Method;
  /** The route's path template, such as `/calls/{call_id}/hold`. */
  route: string;
  path: Record<string, string>;
  query: unknown;
  body: unknown;
  accessToken?: string;
}

type Handler<M extends Method, P extends PathFor<M>> = (
  request: RequestData<M, P>,
) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>;

/** `timeout` and `network` fail before the handler runs, `lost_response` after it. */
export type Failure = "timeout" | "network" | "lost_response" | FakeApiError;

interface Route {
  method: Method;
  template: string;
  pattern: RegExp;
  handler(request: never): unknown;
}

/** Routes Axios requests to handlers that are typed by the generated schema. */
export class FakeRouter {
  readonly requests: RecordedRequest[] = [];
  /** Events from the server to the app's socket. */
  readonly serverEvents = createListeners<[ServerEvent]>();
  /** Events from the app's authenticated socket. A listener may throw a `FakeApiError`. */
  readonly clientEvents = createListeners<[ClientEvent]>();
  /** Runs before each handler, and may throw a `FakeApiError`. */
  readonly guards = createListeners<[RecordedRequest]>();
  private readonly routes: Route[] = [];
  private readonly failures = new Map<string, Failure[]>();

  /** Adds a route. A later handler for the same route replaces an earlier one. */
  handle<M extends Method, P extends PathFor<M>>(method: M, template: P, handler: Handler<M, P>) {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ method, template, pattern, handler });
  }

  /** Makes the next `count` requests to a route fail. */
  failNext<M extends Method>(method: M, template: PathFor<M>, failure: Failure, count = 1) {
    this.failures.set(`${method} ${template}`, Array<Failure>(count).fill(failure));
  }

  getRequests<M extends Method>(method: M, template: PathFor<M>): RecordedRequest[] {
    return this.requests.filter((item) => item.method === method && item.route === template);
  }

  readonly sendRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const { route, request } = this.matchRoute(config);
    this.requests.push(request);
    const failure = this.failures.get(`${route.method} ${route.template}`)?.shift();
    if (failure === "timeout") throw new AxiosError("timeout", AxiosError.ECONNABORTED, config);
    if (failure === "network") throw createNetworkError(config);

    try {
      if (failure instanceof FakeApiError) throw failure;
      this.guards.emit(request);
      const data = await route.handler(request as never);
      if (failure === "lost_response") throw createNetworkError(config);
      return createResponse(config, data === undefined ? 204 : 200, data);
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message } = error;
      const response = createResponse(config, status, { code, message });
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };

  private matchRoute(config: InternalAxiosRequestConfig) {
    const pathname = String(config.url).replace(/^\w+:\/\/[^/]+/, "");
    const routes = this.routes.filter(({ method }) => method === config.method);
    const route =
      routes.find(({ template }) => template === pathname) ??
      routes.find(({ pattern }) => pattern.test(pathname));
    if (!route) throw new Error(`the fake backend has no route ${config.method} ${pathname}`);

    const parameters = Object.entries(route.pattern.exec(pathname)?.groups ?? {});
    const request: RecordedRequest = {
      method: route.method,
      route: route.template,
      path: Object.fromEntries(parameters.map(([name, text]) => [name, decodeURIComponent(text)])),
      query: config.params ?? {},
      body: typeof config.data === "string" ? parseJson(config.data) : config.data,
      accessToken: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
    };
    return { route, request };
  }
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown) {
  return { config, status, statusText: "", headers: {}, data: JSON.stringify(body) ?? "" };
}
