import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { useUpdateAccountMutation } from "../api/generated";
import { i18n } from "../i18n/i18n";
import { selectIsOnline } from "../redux/connectionSlice";
import { useAppSelector } from "../redux/hooks";
import { selectAccount } from "../redux/sessionSlice";
import { useLocale } from "./useLocale";

/** Applies the locale to the app's text, and stores it on the server for alerts and email. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const account = useAppSelector(selectAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const [updateAccount] = useUpdateAccountMutation();

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  // Not triggered by `account.locale`: two devices in different languages would overwrite it forever.
  const storeLocale = useEffectEvent(() => {
    if (account && account.locale !== locale) void updateAccount({ body: { locale } });
  });
  useEffect(() => {
    if (isOnline) storeLocale();
  }, [account?.id, isOnline, locale]);
}
