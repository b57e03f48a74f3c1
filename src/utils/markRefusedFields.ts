import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../services/api/ApiError';

/** Marks the fields that the server refused although the form's rules passed them. */
export function markRefusedFields<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldNames =
    error instanceof ApiError ? Object.keys(error.body.fields ?? {}) : [];
  for (const name of fieldNames.filter(
    fieldName => fieldName in form.getValues(),
  )) {
    form.setError(name as Path<Values>, {
      message: 'Kinbell can’t accept this. Check it and try again.',
    });
  }
}
