export interface ScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (qrToken: string) => void;
}
