import { type ReactElement, useState } from "react";
import { Card } from "../src/components/Card";
import { TextField } from "../src/components/form/TextField";
import { CameraScanner } from "../src/components/scanner/CameraScanner";
import type { ScannerProps } from "../src/services/ScannerProps";

/** The real camera, plus a field for pasting a location's code on a machine without one. */
export function DevScanner(props: ScannerProps): ReactElement {
  const [qrToken, setQrToken] = useState("");
  return (
    <>
      <CameraScanner {...props} />
      <Card>
        <TextField
          label="Location code"
          value={qrToken}
          onChange={setQrToken}
          onSubmitEditing={() => props.onScan(qrToken.trim())}
        />
      </Card>
    </>
  );
}
