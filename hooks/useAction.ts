import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getErrorMessage } from '@/services/errorMessages';
import { showToast } from '@/stores/toastStore';

import { useHaptics } from './useHaptics';

interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the error toast, for a failure that the screen shows inline. */
  onError?: (error: Error, input: Input) => void;
}

export interface Action<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/**
 * A write that the resident asked for. It plays the outcome's haptics, shows a failure, and ignores a second call
 * with an equal input while the first is pending. `run` and the callbacks also work after unmounting, as Undo needs.
 */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  { onSuccess, onError }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const haptics = useHaptics();
  const pendingInputsRef = useRef(new Set<unknown>());
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess(result, input) {
      haptics.playSuccess();
      onSuccess?.(result, input);
    },
    onError(error, input) {
      haptics.playError();
      if (onError) onError(error, input);
      else showToast({ message: getErrorMessage(error), isError: true });
    },
    onSettled: (_result, _error, input) => void pendingInputsRef.current.delete(JSON.stringify(input)),
  });

  function run(input: Input): void {
    const inputKey = JSON.stringify(input);
    if (pendingInputsRef.current.has(inputKey)) return;
    pendingInputsRef.current.add(inputKey);
    mutate(input);
  }

  return { run, isPending };
}
