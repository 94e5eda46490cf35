import { type AxiosError, isAxiosError, isCancel } from "axios";

import { MESSAGE_BY_ERROR_CODE } from "./errorMessages";
import type { ErrorResponse } from "./generated";

export type ErrorCode = ErrorResponse["code"];

const GATEWAY_STATUSES = [502, 503, 504];

/** The API did not answer: there is no network, it timed out, or a proxy could not reach it. */
export function isConnectionError(error: unknown): boolean {
  if (isCancel(error) || !isAxiosError(error)) return false;
  if (error.response === undefined) return true;
  return GATEWAY_STATUSES.includes(error.response.status) && getErrorResponse(error) === null;
}

/** The same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status === undefined ? isConnectionError(error) : status >= 500 || status === 429;
}

/** Null also for a response that did not come from the API, such as a proxy's error page. */
export function getErrorResponse(error: unknown): ErrorResponse | null {
  const body = isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data : undefined;
  return body?.code === undefined ? null : body;
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return getErrorResponse(error)?.code ?? null;
}

/** The target is deleted or hidden from the rider, so its cached data must not be shown. */
export function isNotFoundError(error: unknown): boolean {
  return getErrorCode(error) === "not_found";
}

/** The server refused the request's token. */
export function isUnauthenticatedError(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === 401;
}

/** The rider's text for `error`. `overrides` holds text that is specific to one screen. */
export function getErrorMessage(
  error: unknown,
  overrides: Partial<Record<ErrorCode, string>> = {},
): string {
  if (isConnectionError(error)) return "Can’t reach Byway. Check your connection and try again.";
  const messages: Partial<Record<string, string>> = { ...MESSAGE_BY_ERROR_CODE, ...overrides };
  const fallbackCode = isTransientError(error) ? "service_unavailable" : "internal_error";
  // A newer server can send a code that this version of the app does not know.
  return messages[getErrorCode(error) ?? fallbackCode] ?? MESSAGE_BY_ERROR_CODE[fallbackCode];
}
