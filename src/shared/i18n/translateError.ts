import { toApiError } from '../api/ApiError';
import type { FieldError } from '../api/schema.generated';
import { i18n } from './index';

function translateCode(
  { code, params }: Pick<FieldError, 'code' | 'params'>,
  fallback: string,
): string {
  const count = typeof params?.count === 'number' ? params.count : undefined;
  return i18n.t(`errors.${code}`, {
    replace: params,
    count,
    defaultValue: fallback,
  });
}

export function translateFieldError(fieldError: FieldError): string {
  return translateCode(fieldError, i18n.t('errors.invalid'));
}

/** Returns the user's message for any failure. For invalid input, that is the first field's message. */
export function translateError(error: unknown): string {
  const apiError = toApiError(error);
  if (apiError.code === 'invalid_input' && apiError.fieldErrors.length > 0) {
    return translateFieldError(apiError.fieldErrors[0]);
  }
  return translateCode(apiError, i18n.t('errors.internal'));
}
