export interface AppSwitchProps {
  /** Read by screen readers only. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}
