import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import {
  ApiError,
  getErrorCode,
  type ApiErrorCode,
} from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';

const REFUSED_FIELD_MESSAGE =
  'Kinbell can’t accept this. Check it and try again.';

function getRefusedFieldNames(error: unknown): string[] {
  return error instanceof ApiError ? Object.keys(error.body.fields ?? {}) : [];
}

/**
 * Shows `error` at the field that `fieldsByCode` or the server names. Returns
 * the error that is left to show for the form as a whole, if any.
 */
export function useFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  fieldsByCode: Partial<Record<ApiErrorCode, Path<Values>>> = {},
): unknown {
  const code = getErrorCode(error);
  const fieldName = code && fieldsByCode[code];

  useEffect(() => {
    if (fieldName) {
      form.setError(
        fieldName,
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
      return;
    }
    for (const name of getRefusedFieldNames(error)) {
      if (name in form.getValues()) {
        form.setError(name as Path<Values>, { message: REFUSED_FIELD_MESSAGE });
      }
    }
  }, [form, error, fieldName]);

  return fieldName ? null : error;
}
