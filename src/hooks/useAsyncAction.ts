import { useEffect, useRef, useState } from "react";

export interface AsyncActionState {
  status: "idle" | "pending" | "success" | "error";
  /** The rejection reason while status is "error", otherwise null. */
  error: unknown;
}

export interface AsyncAction<Input = void> extends AsyncActionState {
  run: (input: Input) => void;
  reset: () => void;
}

export interface AsyncActionCallbacks<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: unknown) => void;
}

const IDLE_STATE: AsyncActionState = { status: "idle", error: null };

/**
 * Tracks one asynchronous operation. Unlike useMutation, it ignores calls to run from the first
 * call until the outcome has rendered, so a double tap executes once.
 */
export function useAsyncAction<Input = void, Result = void>(
  operation: (input: Input) => Promise<Result>,
  { onSuccess, onError }: AsyncActionCallbacks<Input, Result> = {},
): AsyncAction<Input> {
  const [state, setState] = useState(IDLE_STATE);
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (state.status !== "pending") isLockedRef.current = false;
  }, [state]);

  function run(input: Input): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setState({ status: "pending", error: null });
    operation(input).then(
      (result) => {
        setState({ status: "success", error: null });
        onSuccess?.(result, input);
      },
      (error: unknown) => {
        setState({ status: "error", error });
        onError?.(error);
      },
    );
  }

  function reset(): void {
    // A copy, so that the effect runs even when React batches away the intermediate states.
    setState((current) => (current.status === "pending" ? current : { ...IDLE_STATE }));
  }

  return { ...state, run, reset };
}
