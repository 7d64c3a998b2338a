import { isAxiosError } from "axios";
import * as s from "superstruct";

import { parseValue } from "@/lib/parse-value";

import type { Schemas } from "./types";

export type ApiErrorCode =
  Schemas["ErrorCode"] | "network_error" | "timeout" | "canceled" | "unexpected_response";

/** Every failure of a request. `status` is absent when no response arrived. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

const errorBodySchema = s.object({
  code: s.string(),
  message: s.string(),
  field: s.optional(s.nullable(s.string())),
});

/** Converts an Axios failure to an `ApiError`, and returns any other error unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response, code, message } = error;
  if (code === "ERR_CANCELED") return new ApiError("canceled", message);
  if (code === "ECONNABORTED" || code === "ETIMEDOUT") return new ApiError("timeout", message);
  if (!response) return new ApiError("network_error", message);

  const body = parseValue(errorBodySchema, response.data);
  if (!body) return new ApiError("unexpected_response", message, response.status);
  const errorCode = body.code as Schemas["ErrorCode"];
  return new ApiError(errorCode, body.message, response.status, body.field ?? undefined);
}
