import { isAxiosError } from 'axios';
import type { ErrorBody } from './schema.generated';

/**
 * A failed request, as plain data. Besides the server's codes, `code` can be
 * `timeout` or `unreachable`; `status` is then 0.
 */
export interface ApiError extends ErrorBody {
  status: number;
}

const GATEWAY_STATUSES = [502, 503, 504];

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'fieldErrors' in value &&
    'status' in value
  );
}

export function createApiError(
  code: string,
  message: string,
  status = 0,
): ApiError {
  return { status, code, message, fieldErrors: [] };
}

export const SIGNED_OUT_ERROR = createApiError(
  'unauthenticated',
  'the session has ended',
  401,
);

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorBody>>(error)) {
    return createApiError('internal', String(error));
  }
  const { response } = error;
  if (Array.isArray(response?.data?.fieldErrors)) {
    return { ...(response.data as ErrorBody), status: response.status };
  }
  if (response && !GATEWAY_STATUSES.includes(response.status)) {
    return createApiError('internal', error.message, response.status);
  }
  return createApiError(
    error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
    error.message,
  );
}

/** Reports whether the server may have applied the request in spite of the error. */
export function isOutcomeUnknown(error: ApiError): boolean {
  return error.status === 0 || error.status >= 500;
}
