import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useTheme } from "../../theme/theme";

/** A pull-to-refresh control that spins for the user's own pull only, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(() => onRefresh?.());
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
