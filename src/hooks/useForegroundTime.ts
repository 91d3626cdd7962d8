import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** When the app last came to the foreground. As a dependency, it repeats an effect on each return. */
export function useForegroundTime(): number {
  const [foregroundTime, setForegroundTime] = useState(() => Date.now());

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setForegroundTime(Date.now());
    });
    return () => subscription.remove();
  }, []);

  return foregroundTime;
}
