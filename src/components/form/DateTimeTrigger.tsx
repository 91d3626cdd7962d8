import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useTheme } from "../../theme/theme";
import { Button } from "../Button";
import { Sheet } from "../sheets/Sheet";
import { Touchable } from "../Touchable";
import type { DateTimeTriggerProps } from "./DateTimeTriggerProps";
import { formatPickedValue } from "./formatPickedValue";

// The pickers work in the device's zone, so values are built from local components, never from UTC.
const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function parseValue(mode: DateTimeTriggerProps["mode"], value: string): Date {
  if (value === "") return new Date();
  return new Date(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`);
}

/** Opens a dialog on Android, and a sheet that holds the picker on iOS. */
export function DateTimeTrigger({
  mode,
  label,
  value,
  onChange,
  children,
}: DateTimeTriggerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const sheet = useDisclosure();
  const [draftDate, setDraftDate] = useState(() => parseValue(mode, value));

  function commitDate(date: Date): void {
    onChange(lightFormat(date, VALUE_FORMATS[mode]));
    sheet.close();
  }

  function openPicker(): void {
    const initialDate = parseValue(mode, value);
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
      sheet.open();
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={formatPickedValue(mode, value)}
        onPress={openPicker}
      >
        {children}
      </Touchable>
      <Sheet control={sheet} title={label} isContentDraggable={false}>
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={draftDate}
          onValueChange={(_event, date) => setDraftDate(date)}
          locale={i18n.language}
          accentColor={colors.accent}
          themeVariant={isDark ? "dark" : "light"}
          style={styles.picker}
        />
        <Button label={t("common.done")} onPress={() => commitDate(draftDate)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
