import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetAccountQuery } from "../../api/generated";
import { AccountActions } from "../../components/account/AccountActions";
import { NameForm } from "../../components/account/NameForm";
import { ReceivedInvitations } from "../../components/account/ReceivedInvitations";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Logo } from "../../components/Logo";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { OfflineBanner } from "../../components/states/OfflineBanner";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";
import { spacing } from "../../theme/tokens";
import { RoleChoices } from "./RoleChoices";

/** The first screen of a user without a membership. Account opens it to add a further one. */
export function OnboardingScreen(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const accountQuery = useGetAccountQuery();
  if (!account) return null;

  const isNewUser = account.memberships.length === 0;
  return (
    <ScrollScreen
      title={isNewUser ? t("account.onboarding.title") : t("account.memberships.add")}
      subtitle={account.email}
      leading={<Logo size={48} />}
      onRefresh={accountQuery.refetch}
    >
      <OfflineBanner query={accountQuery} />
      {account.fullName ? (
        <>
          <ReceivedInvitations invitations={account.invitations} />
          <RoleChoices
            title={
              account.invitations.length > 0
                ? t("account.onboarding.chooseOther")
                : t("account.onboarding.choose")
            }
          />
        </>
      ) : (
        <NamePrompt />
      )}
      {isNewUser && (
        <View style={styles.accountActions}>
          <AccountActions account={account} />
        </View>
      )}
    </ScrollScreen>
  );
}

function NamePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.prompt}>
        <AppText role="heading" variant="name">
          {t("account.onboarding.nameTitle")}
        </AppText>
        <AppText color="textSecondary">{t("account.onboarding.nameMessage")}</AppText>
      </View>
      <NameForm initialName="" submitLabel={t("common.continue")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  accountActions: { marginTop: "auto", paddingTop: spacing.card },
  prompt: { gap: spacing.tight },
});
