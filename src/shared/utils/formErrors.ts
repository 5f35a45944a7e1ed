import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiError } from '../api/ApiError';
import { translateError, translateFieldError } from '../i18n/translateError';

/**
 * Shows each of the server's field errors beside its form field, and any other failure as the form's `root` error.
 * `formFieldNames` maps the API's field names to the form's, where they differ.
 */
export function showFormErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  formFieldNames: Record<string, Path<Values>> = {},
): void {
  let shownCount = 0;
  for (const fieldError of toApiError(error).fieldErrors) {
    const name =
      formFieldNames[fieldError.field] ?? (fieldError.field as Path<Values>);
    if (form.getValues(name) !== undefined) {
      form.setError(
        name,
        { message: translateFieldError(fieldError) },
        { shouldFocus: shownCount === 0 },
      );
      shownCount += 1;
    }
  }
  if (shownCount === 0) {
    form.setError('root', { message: translateError(error) });
  }
}
