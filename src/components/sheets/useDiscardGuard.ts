import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

interface DiscardGuard {
  isEdited: boolean;
  isConfirming: boolean;
  markEdited: () => void;
  requestConfirmation: () => void;
}

/** Tracks whether dismissing an open sheet would lose typed text. */
export function useDiscardGuard(isOpen: boolean): DiscardGuard {
  const [state, setState] = useState<"pristine" | "edited" | "confirming">("pristine");
  if (!isOpen && state !== "pristine") setState("pristine");

  const markEdited = useCallback(() => setState("edited"), []);
  const requestConfirmation = useCallback(() => {
    Keyboard.dismiss();
    setState("confirming");
  }, []);

  return {
    isEdited: state !== "pristine",
    isConfirming: state === "confirming",
    markEdited,
    requestConfirmation,
  };
}
