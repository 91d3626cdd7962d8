import { Image } from "expo-image";
import EmojiHappy from "iconsax-react-nativejs/dist/esm/EmojiHappy";
import Glass from "iconsax-react-nativejs/dist/esm/Glass";
import Sun1 from "iconsax-react-nativejs/dist/esm/Sun1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Ellipse, G } from "react-native-svg";
import type { Employee } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import type { PickedFile } from "../../services/filePicker";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

const MAX_PREVIEW_SIZE = 216;
const TIPS = [
  { name: "face", icon: EmojiHappy },
  { name: "light", icon: Sun1 },
  { name: "accessories", icon: Glass },
] as const;

interface PortraitGuideProps {
  employee: Employee;
  newPhoto: PickedFile | null;
}

/** The new photo, the current portrait or a silhouette, above advice for taking one. */
export function PortraitGuide({ employee, newPhoto }: PortraitGuideProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().height * 0.26, MAX_PREVIEW_SIZE);
  const borderStyle = newPhoto || employee.portraitId ? "solid" : "dashed";

  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.ring, { borderStyle, borderColor: colors.accent }]}>
          <View
            style={[
              styles.preview,
              { width: size, height: size, backgroundColor: colors.accentTint },
            ]}
          >
            <PreviewImage employee={employee} newPhoto={newPhoto} size={size} />
          </View>
        </View>
        <AppText color="textSecondary" isCentered>
          {t(newPhoto ? "documents.portrait.previewHint" : "documents.portrait.purpose")}
        </AppText>
      </Card>
      <RowGroup>
        {TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            title={t(`documents.portrait.tips.${name}.title`)}
            subtitle={t(`documents.portrait.tips.${name}.detail`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

function PreviewImage({
  employee,
  newPhoto,
  size,
}: PortraitGuideProps & { size: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (newPhoto) {
    return (
      <Image
        source={newPhoto.uri}
        cachePolicy="none"
        accessibilityLabel={t("documents.portrait.preview")}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (employee.portraitId) {
    return <Portrait name={employee.fullName} portraitId={employee.portraitId} size={size} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill={colors.accent} opacity={0.4}>
        <Ellipse cx={50} cy={42} rx={18} ry={21} />
        <Ellipse cx={50} cy={100} rx={38} ry={32} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.large },
  ring: { padding: 6, borderWidth: 2, borderRadius: radius.round },
  preview: { borderRadius: radius.round, overflow: "hidden" },
});
