import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";
import { getVisibleData, type ListResult } from "../../api/QueryResult";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { ErrorState } from "../states/ErrorState";
import { OfflineBanner } from "../states/OfflineBanner";
import { Skeleton, type SkeletonShape } from "../states/Skeleton";
import { ListCell } from "./ListCell";
import { useBottomPadding } from "./navigationInsets";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, "children"> {
  list: ListResult<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, above its first row. */
  listHeader?: ReactNode;
  skeleton?: SkeletonShape;
  rowGap?: number;
}

/** A virtualized list with paging, pull to refresh, and its loading, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  listHeader,
  skeleton = { rowCount: 6 },
  rowGap = spacing.gap,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(list.refetch);
  const bottomPadding = useBottomPadding();
  const items = getVisibleData(list);
  const unloadedState = list.error ? (
    <ErrorState error={list.error} onRetry={list.refetch} />
  ) : (
    <Skeleton {...skeleton} />
  );

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: rowGap }}>{renderItem(item, index)}</View>
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner query={list} />
            {listHeader}
            {/* Adds one gap below the header's content, and none when there is no content. */}
            <View />
          </View>
        }
        ListEmptyComponent={items ? emptyState : unloadedState}
        ListFooterComponent={
          list.fetchNextPage && !list.error ? (
            <ActivityIndicator aria-label={t("common.loadingMore")} color={colors.accent} />
          ) : null
        }
        onEndReached={() => list.fetchNextPage?.()}
        // Otherwise a row added at the top would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        // Lets a keyboard scroll a list that has no control of its own.
        tabIndex={Platform.select({ web: 0 } as const)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: frameProps.footer ? 0 : bottomPadding,
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
