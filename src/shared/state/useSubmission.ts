import { useRef, useState } from 'react';

export type Submission = Readonly<{
  isPending: boolean;
  errorMessage: string | undefined;
  /** Runs `task`. Further calls are ignored unless it fails, so a double tap submits once. */
  submitTask: (task: () => Promise<void>) => Promise<void>;
}>;

/** Tracks the one write that a sheet's confirm button starts. The sheet closes on success. */
export function useSubmission(describeError: (error: unknown) => string): Submission {
  const hasSubmittedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitTask(task: () => Promise<void>): Promise<void> {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await task();
    } catch (error) {
      hasSubmittedRef.current = false;
      setIsPending(false);
      setErrorMessage(describeError(error));
    }
  }

  return { isPending, errorMessage, submitTask };
}
