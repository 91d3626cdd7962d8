import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { useCurrentTime } from "../../hooks/useCurrentTime";

const SECOND_MS = 1000;

/** The minutes and seconds since `requestedAt`, as in 0:12. */
export function WaitingTime({ requestedAt }: { requestedAt: string }): ReactElement {
  const elapsedMs = useCurrentTime(SECOND_MS) - Date.parse(requestedAt);
  // The device's clock may be behind the server's.
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");

  return (
    <AppText variant="secondary" color="textSecondary" style={styles.time}>
      {`${minutes}:${seconds}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ["tabular-nums"] },
});
