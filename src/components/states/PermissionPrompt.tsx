import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { Banner } from "../Banner";

interface PermissionPromptProps {
  icon: Icon;
  title: string;
  /** Why the permission is needed. */
  message: string;
}

/** Shown after a permission was denied. A page cannot open its browser's settings. */
export function PermissionPrompt({ icon, title, message }: PermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const isBrowser = Platform.OS === "web";

  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message={isBrowser ? `${message} ${t("common.browserPermissionHint")}` : message}
      action={
        isBrowser
          ? undefined
          : { label: t("common.openSettings"), onPress: () => Linking.openSettings() }
      }
    />
  );
}
