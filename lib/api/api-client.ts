import { type AxiosRequestConfig, create as createAxios } from "axios";

import type { Transport } from "@/lib/adapters/transport";

import { ApiError, convertAxiosError, hasErrorCode, hasErrorStatus } from "./api-error";
import type { Method, PathFor, RequestData, ResponseBody } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;
const READ_RETRY_DELAYS_MS = [200, 600];

type RequestSettings = Pick<AxiosRequestConfig, "signal" | "timeout" | "onUploadProgress">;

interface UntypedRequest extends RequestSettings {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type SendRequest<M extends Method> = <P extends PathFor<M>>(
  path: P,
  ...request: object extends RequestData<M, P>
    ? [request?: RequestData<M, P> & RequestSettings]
    : [request: RequestData<M, P> & RequestSettings]
) => Promise<ResponseBody<M, P>>;

/** Each method resolves to the response body, or rejects with an `ApiError`. */
export type ApiClient = { [M in Method]: SendRequest<M> };

export interface AccessTokenSource {
  /** Returns an access token that has not expired, refreshing it if necessary. */
  getAccessToken(): Promise<string>;
  /** Returns a replacement for `rejectedToken`, which the server answered with 401. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

export interface ApiEndpoint {
  serverUrl: string;
  /** Absent for the routes that need no sign-in. */
  tokens?: AccessTokenSource;
}

/** `getEndpoint` is read once per request, so a retry never runs under another user's session. */
export function createApiClient(
  transport: Transport,
  getEndpoint: () => ApiEndpoint | Promise<ApiEndpoint>,
): ApiClient {
  const axios = createAxios({
    adapter: transport.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: "json",
    transitional: { silentJSONParsing: true },
    paramsSerializer: { indexes: null },
  });

  async function sendOnce(config: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const response = await axios.request({ ...config, headers }).catch((error: unknown) => {
      throw convertAxiosError(error);
    });
    if (response.status === 204) return undefined;
    // A captive portal answers 200 with its own page.
    if (typeof response.data === "string") {
      const message = `the response from ${config.url} is not JSON`;
      throw new ApiError("unexpected_response", message, response.status);
    }
    return response.data;
  }

  async function sendAuthorized(config: AxiosRequestConfig, tokens?: AccessTokenSource) {
    if (!tokens) return sendOnce(config);
    const accessToken = await tokens.getAccessToken();
    try {
      return await sendOnce(config, accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) throw error;
      return sendOnce(config, await tokens.replaceAccessToken(accessToken));
    }
  }

  async function sendRequest(method: Method, template: string, request: UntypedRequest = {}) {
    const { path, query, body, ...settings } = request;
    const { serverUrl, tokens } = await getEndpoint();
    const url = transport.resolveUrl(serverUrl + expandPath(template, path));
    const config = { ...settings, method, url, params: query, data: body };
    const send = () => sendAuthorized(config, tokens);
    return method === "get" ? retryTransientFailures(send) : send();
  }

  const bindMethod = <M extends Method>(method: M) =>
    ((template: string, request?: UntypedRequest) =>
      sendRequest(method, template, request)) as SendRequest<M>;

  return {
    get: bindMethod("get"),
    post: bindMethod("post"),
    put: bindMethod("put"),
    patch: bindMethod("patch"),
    delete: bindMethod("delete"),
  };
}

function expandPath(template: string, parameters: UntypedRequest["path"] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

async function retryTransientFailures(send: () => Promise<unknown>): Promise<unknown> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!isTransientFailure(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return send();
}

/** A timeout is not retried, so that a screen reports a slow server after 15 s instead of 46 s. */
function isTransientFailure(error: unknown): boolean {
  const isServerError = error instanceof ApiError && (error.status ?? 0) >= 500;
  return isServerError || hasErrorCode(error, "network_error");
}
