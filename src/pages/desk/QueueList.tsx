import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Visit } from "../../api/generated";
import { ListCell } from "../../components/screen/ListCell";
import { useBottomPadding } from "../../components/screen/navigationInsets";
import { useRefreshControl } from "../../components/screen/useRefreshControl";
import { Section } from "../../components/Section";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { spacing } from "../../theme/tokens";
import { DeskLinks } from "./DeskLinks";
import { ExpectedBookings } from "./ExpectedBookings";
import { QueueRow } from "./QueueRow";
import type { DeskQueue } from "./useDeskQueue";

interface QueueListProps {
  queue: DeskQueue;
  /** The current visit's card, in the narrow layout. */
  header?: ReactElement;
}

export function QueueList({ queue, header }: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const { list, alarms, requests, currentVisit, hasSeveralLocations, selectVisit } = queue;
  const listRef = useRef<FlashListRef<Visit>>(null);
  const isWideLayout = useIsWideLayout();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(list.refetch);

  const visits = [...alarms, ...requests].filter((visit) => isWideLayout || visit !== currentVisit);
  const requestsTitle = isWideLayout ? t("desk.sections.waiting") : t("desk.sections.next");

  function handleSelect(visit: Visit): void {
    selectVisit(visit);
    if (!isWideLayout) listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  function renderRow(visit: Visit, index: number): ReactElement {
    const isFirstInSection = visits[index - 1]?.state !== visit.state;
    return (
      <View style={[styles.item, !(isWideLayout && index === 0) && styles.spaced]}>
        {isFirstInSection && (
          <Section title={visit.state === "alarm" ? t("desk.sections.alarms") : requestsTitle} />
        )}
        <QueueRow
          visit={visit}
          isSelected={visit === currentVisit}
          isLocationShown={hasSeveralLocations}
          onPress={() => handleSelect(visit)}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={visits}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={[styles.item, styles.spaced]}>
          {!isWideLayout && <DeskLinks />}
          <ExpectedBookings />
          {isWideLayout && <DeskLinks />}
        </View>
      }
      // Otherwise an arrival would scroll the list, and move the card under the officer's finger.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.gap },
  spaced: { paddingTop: spacing.gap },
});
