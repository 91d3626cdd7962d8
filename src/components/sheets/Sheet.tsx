import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MembershipContext } from "../../hooks/useMembership";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { IsInSheetContext } from "./IsInSheetContext";

const MAX_WIDTH = 560;

export interface SheetControl {
  isOpen: boolean;
  close: () => void;
}

interface SheetProps {
  /** The result of useDisclosure. */
  control: SheetControl;
  title: string;
  subtitle?: string;
  /** False when the content has vertical gestures of its own. Default: true. */
  isContentDraggable?: boolean;
  /** Mounted only while the sheet is open, so a form inside starts fresh each time. */
  children: ReactNode;
}

export function Sheet({
  control,
  title,
  subtitle,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const { isOpen, close } = control;
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The content is rendered in a portal above the navigator, outside the screen's providers.
  const membership = useContext(MembershipContext);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, close]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    close();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.large}
      // By default screen readers see the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="name">
              {title}
            </AppText>
            {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
          </View>
          <MembershipContext value={membership}>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </MembershipContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: spacing.gap,
    borderRadius: radius.round,
  },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  header: { gap: spacing.tight },
});
