import type { ReactNode } from "react";

export interface DateTimeTriggerProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`; empty when nothing is picked. */
  value: string;
  onChange: (value: string) => void;
  /** The view that opens the platform's picker when pressed. */
  children: ReactNode;
}
