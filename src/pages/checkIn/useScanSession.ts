import { useRef, useState } from "react";
import { api, type Visit } from "../../api/generated";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { useAppDispatch } from "../../redux/hooks";
import { playHaptic } from "../../services/haptics";
import { useScanRequest } from "./useScanRequest";

export type ScanState =
  | { status: "idle" }
  | { status: "sending" }
  | { status: "failed"; qrToken: string; error: unknown }
  | { status: "conflict"; qrToken: string; openVisit: Visit };

interface ScanSession {
  scanState: ScanState;
  /** For the camera, which reports the same code many times a second. */
  handleDetection: (qrToken: string) => void;
  submitScan: (qrToken: string) => Promise<void>;
  resetScan: () => void;
}

/** Turns the camera's detections into one request, and opens the resulting visit. */
export function useScanSession(): ScanSession {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const sendScanRequest = useScanRequest();
  const [scanState, setScanState] = useState<ScanState>({ status: "idle" });
  // State updates are deferred, so only a ref stops further detections in the same frame.
  const scanStateRef = useRef(scanState);

  function updateScanState(nextState: ScanState): void {
    scanStateRef.current = nextState;
    setScanState(nextState);
  }

  async function submitScan(qrToken: string): Promise<void> {
    updateScanState({ status: "sending" });
    playHaptic("press");
    try {
      const visit = await sendScanRequest(qrToken);
      // The next screen then opens on the visit instead of its loading state.
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: "getVisit", arg: { id: visit.id }, value: visit },
        ]),
      );
      if (visit.noPassReason) updateScanState({ status: "conflict", qrToken, openVisit: visit });
      else if (navigation.isFocused()) navigation.replace("CheckIn", { visitId: visit.id });
    } catch (error) {
      playHaptic("error");
      updateScanState({ status: "failed", qrToken, error });
    }
  }

  function handleDetection(qrToken: string): void {
    const state = scanStateRef.current;
    const isOtherCode = state.status === "failed" && state.qrToken !== qrToken;
    if (state.status === "idle" || isOtherCode) void submitScan(qrToken);
  }

  return {
    scanState,
    handleDetection,
    submitScan,
    resetScan: () => updateScanState({ status: "idle" }),
  };
}
