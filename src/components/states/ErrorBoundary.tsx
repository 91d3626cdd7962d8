import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { i18n } from "../../i18n/i18n";
import { spacing } from "../../theme/tokens";
import { GradientBackground } from "../screen/GradientBackground";
import { EmptyState } from "./EmptyState";

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <View style={styles.container}>
        <GradientBackground />
        <EmptyState
          icon={Danger}
          tone="danger"
          title={i18n.t("common.crashTitle")}
          message={i18n.t("common.crashMessage")}
          action={{
            label: i18n.t("common.tryAgain"),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "center", padding: spacing.gutter },
});
