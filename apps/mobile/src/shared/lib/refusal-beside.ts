import type { ProblemCode } from '@ideas/contract';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { ApiError } from '../infra/errors';
import { toastError } from '../ui';

/** Spread into a form's mutation: these refusals show beside their field, any other as a toast. */
export function refusalBeside<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fields: Partial<Record<ProblemCode, FieldPath<Values>>>,
): { meta: { quiet: true }; onError: (error: Error) => void } {
  return {
    meta: { quiet: true },
    onError: (error) => {
      const field = error instanceof ApiError && fields[error.code];
      if (field) setError(field, { message: error.message }, { shouldFocus: true });
      else toastError(error);
    },
  };
}
