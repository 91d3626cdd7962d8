import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from "react";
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
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { IsInSheetContext } from "./IsInSheetContext";
import { SheetEditContext } from "./SheetEditContext";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts";
import { useDiscardGuard } from "./useDiscardGuard";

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

/** Once text has been typed into it, dismissing it asks first. */
export function Sheet({
  control,
  title,
  subtitle,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const { isOpen, close } = control;
  const { t } = useTranslation();
  const { isEdited, isConfirming, markEdited, requestConfirmation } = useDiscardGuard(isOpen);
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
      if (isEdited) requestConfirmation();
      else close();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isEdited, requestConfirmation, close]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={isEdited ? requestConfirmation : undefined} />
    ),
    [isEdited, requestConfirmation],
  );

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
      enablePanDownToClose={!isEdited}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.large}
      // By default screen readers see the whole sheet as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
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
          {isConfirming && (
            <Banner
              tone="warning"
              icon={Trash}
              title={t("common.discardTitle")}
              message={t("common.discardMessage")}
              action={{ label: t("common.discard"), onPress: close }}
            />
          )}
          <MembershipContext value={membership}>
            <IsInSheetContext value>
              <SheetEditContext value={markEdited}>{children}</SheetEditContext>
            </IsInSheetContext>
          </MembershipContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight },
  header: { gap: spacing.tight },
});
