import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import { type ReactElement, useContext } from "react";
import { IsInSheetContext } from "../sheets/IsInSheetContext";
import { ClearButton } from "./ClearButton";
import { TextBox } from "./TextBox";

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  return (
    <TextBox
      icon={SearchNormal1}
      background={isInSheet ? "input" : "surface"}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      maxLength={200}
      autoCorrect={false}
      returnKeyType="search"
    >
      {value !== "" && <ClearButton fieldLabel={label} onPress={() => onChange("")} />}
    </TextBox>
  );
}
