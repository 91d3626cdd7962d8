import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetAccountQuery } from "../../api/generated";
import { AccountActions } from "../../components/account/AccountActions";
import { IdentityHeader } from "../../components/account/IdentityHeader";
import { ReceivedInvitations } from "../../components/account/ReceivedInvitations";
import { Card } from "../../components/Card";
import { Portrait } from "../../components/Portrait";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { OfflineBanner } from "../../components/states/OfflineBanner";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { sizes } from "../../theme/tokens";
import { EditNameButton } from "./EditNameButton";
import { MembershipSection } from "./MembershipSection";
import { PreferenceSection } from "./PreferenceSection";

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  // The stored account outlasts the query cache, so signing out works without a connection.
  const account = useAppSelector(selectAccount);
  const accountQuery = useGetAccountQuery();
  if (!account) return null;

  const { fullName, email, invitations, memberships } = account;
  return (
    <ScrollScreen
      title={t("account.title")}
      subtitle={t("account.subtitle")}
      actions={<EditNameButton initialName={fullName ?? ""} />}
      onRefresh={accountQuery.refetch}
    >
      <OfflineBanner query={accountQuery} />
      <Card>
        <IdentityHeader
          leading={<Portrait name={fullName ?? email} size={sizes.button} />}
          name={fullName ?? t("account.name.missing")}
          detail={email}
        />
      </Card>
      <ReceivedInvitations invitations={invitations} />
      <MembershipSection memberships={memberships} />
      <PreferenceSection />
      <AccountActions account={account} />
    </ScrollScreen>
  );
}
