import type { MutateOptions, UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Returns a `mutate` that ignores calls until the running one settles.
 * `isPending` cannot prevent a double tap, because both presses can arrive before the next render.
 */
export function useExclusiveMutate<Data, Variables>(
  mutation: UseMutationResult<Data, Error, Variables>,
): (variables: Variables, options?: MutateOptions<Data, Error, Variables>) => void {
  const isRunningRef = useRef(false);
  return (variables, options) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(variables, {
      ...options,
      onSettled: (...settlement) => {
        isRunningRef.current = false;
        options?.onSettled?.(...settlement);
      },
    });
  };
}
