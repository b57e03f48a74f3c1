import { useMutationState, type MutationKey } from '@tanstack/react-query';

/** The variables of the unfinished mutations, oldest first, to show them as already applied. */
export function usePendingVariables<Variables>(
  mutationKey: MutationKey,
): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as Variables,
  });
}
