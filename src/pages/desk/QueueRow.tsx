import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Visit } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { describeFailure } from "../../utils/describeFailure";
import { joinDetails } from "../../utils/text";
import { WaitingTime } from "./WaitingTime";

const WIDE_PORTRAIT_SIZE = 52;

interface QueueRowProps {
  visit: Visit;
  isSelected: boolean;
  isLocationShown: boolean;
  onPress: () => void;
}

export function QueueRow({
  visit,
  isSelected,
  isLocationShown,
  onPress,
}: QueueRowProps): ReactElement {
  const { colors } = useTheme();
  const isWideLayout = useIsWideLayout();
  const isAlarm = visit.state === "alarm";
  const [firstFailure] = visit.failures;
  const cardColors = isAlarm
    ? { backgroundColor: colors.dangerTint, borderColor: colors.dangerFill }
    : { backgroundColor: colors.surface, borderColor: colors.surface };

  return (
    <View style={[styles.card, cardColors, isSelected && { borderColor: colors.accent }]}>
      <Row
        title={visit.employeeName}
        subtitle={joinDetails(
          firstFailure ? describeFailure(firstFailure).title : visit.vendorName,
          isLocationShown && visit.locationName,
        )}
        leading={
          <Portrait
            name={visit.employeeName}
            portraitId={visit.portraitId}
            size={isWideLayout ? WIDE_PORTRAIT_SIZE : undefined}
          />
        }
        trailing={
          isAlarm ? (
            <AppIcon icon={Danger} color="danger" size={24} isFilled />
          ) : (
            <WaitingTime requestedAt={visit.requestedAt} />
          )
        }
        hasChevron={false}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.medium, borderWidth: 2, borderRadius: radius.control },
});
