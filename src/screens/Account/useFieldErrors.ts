import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorCode, type ApiErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { markRefusedFields } from '../../utils/markRefusedFields';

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
    } else {
      markRefusedFields(form, error);
    }
  }, [form, error, fieldName]);

  return fieldName ? null : error;
}
