import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { QueryResult } from "../../api/QueryResult";
import { Button } from "../../components/Button";
import { Logo } from "../../components/Logo";
import { ScreenFrame } from "../../components/screen/ScreenFrame";
import { ErrorState } from "../../components/states/ErrorState";
import { useAppDispatch } from "../../redux/hooks";
import { signOut } from "../../redux/sessionThunks";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";

/** Shown between sign-in and the first response that tells the user's role. */
export function AccountLoadingScreen({
  accountQuery,
}: {
  accountQuery: QueryResult<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();

  return (
    <ScreenFrame>
      {accountQuery.error ? (
        <View style={styles.center}>
          <ErrorState error={accountQuery.error} onRetry={accountQuery.refetch} />
          <Button
            label={t("common.signOut")}
            variant="text"
            isCompact
            onPress={() => dispatch(signOut())}
          />
        </View>
      ) : (
        <View style={styles.center}>
          <Logo size={72} />
          <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.gutter },
});
