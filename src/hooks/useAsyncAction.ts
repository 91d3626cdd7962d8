import { useRef, useState } from "react";
import { showErrorToast } from "../services/toast";

interface AsyncAction {
  runAction: () => Promise<void>;
  isPending: boolean;
}

/** While the promise of `action` is pending, further calls are ignored. A rejection shows a toast. */
export function useAsyncAction(action: () => unknown): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // State updates are deferred, so only a ref stops two presses in the same frame.
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action();
    if (!isPromise(result)) return;

    isPendingRef.current = true;
    setIsPending(true);
    await result.catch(showErrorToast);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { runAction, isPending };
}

function isPromise(value: unknown): value is Promise<unknown> {
  return typeof value === "object" && value !== null && "then" in value;
}
