import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetAccountQuery } from "../../api/generated";
import { AccountActions } from "../../components/account/AccountActions";
import { ReceivedInvitations } from "../../components/account/ReceivedInvitations";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { OfflineBanner } from "../../components/states/OfflineBanner";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { MembershipSection } from "./MembershipSection";
import { PreferenceSection } from "./PreferenceSection";
import { ProfileCard } from "./ProfileCard";

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  // The stored account outlasts the query cache, so signing out works without a connection.
  const account = useAppSelector(selectAccount);
  const accountQuery = useGetAccountQuery();
  if (!account) return null;

  return (
    <ScrollScreen
      title={t("account.title")}
      subtitle={t("account.subtitle")}
      onRefresh={accountQuery.refetch}
    >
      <OfflineBanner query={accountQuery} />
      <ProfileCard account={account} />
      <ReceivedInvitations invitations={account.invitations} />
      <MembershipSection memberships={account.memberships} />
      <PreferenceSection />
      <AccountActions account={account} />
    </ScrollScreen>
  );
}
