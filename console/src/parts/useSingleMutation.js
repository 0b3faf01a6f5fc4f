import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that ignores `mutate` while it is under way. The second half of a double click can come before `isPending`. */
export function useSingleMutation(options) {
  const isBusy = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isBusy.current = false;
    },
  });
  function mutate(variables) {
    if (isBusy.current) return;
    isBusy.current = true;
    mutation.mutate(variables);
  }
  return { ...mutation, mutate };
}
