import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../src/components/Button";
import { TextField } from "../src/components/form/TextField";
import { CameraScanner } from "../src/components/scanner/CameraScanner";
import { Sheet } from "../src/components/sheets/Sheet";
import { useDisclosure } from "../src/hooks/useDisclosure";
import type { ScannerProps } from "../src/services/ScannerProps";

/** The real camera, plus a field for pasting a location's code on a machine without one. */
export function DevScanner(props: ScannerProps): ReactElement {
  const sheet = useDisclosure();

  function handleSubmit(qrToken: string): void {
    sheet.close();
    props.onScan(qrToken);
  }

  return (
    <>
      <CameraScanner {...props} />
      <Button
        label="Paste a location’s code"
        variant="translucent"
        isCompact
        onPress={sheet.open}
        style={styles.button}
      />
      <Sheet
        control={sheet}
        title="Paste a location’s code"
        subtitle="npm run dev:codes prints the code of every location."
      >
        <QrTokenForm onSubmit={handleSubmit} />
      </Sheet>
    </>
  );
}

function QrTokenForm({ onSubmit }: { onSubmit: (qrToken: string) => void }): ReactElement {
  const [text, setText] = useState("");
  const submitQrToken = (): void => onSubmit(text.trim());

  return (
    <>
      <TextField
        label="Location code"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChange={setText}
        onSubmitEditing={submitQrToken}
      />
      <Button label="Use this code" isDisabled={text.trim() === ""} onPress={submitQrToken} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});
