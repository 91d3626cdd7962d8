import type { ComponentType } from "react";
import type { ScannerProps } from "./ScannerProps";

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  Scanner: ComponentType<ScannerProps>;
}
