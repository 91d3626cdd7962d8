import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Portrait } from "../Portrait";

/** A vendor's initials. The square tile tells a company from a person. */
export function VendorAvatar({ name }: { name: string }): ReactElement {
  return <Portrait name={name} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: 14 },
});
