import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import Lock from "iconsax-react-nativejs/dist/esm/Lock";
import UserAdd from "iconsax-react-nativejs/dist/esm/UserAdd";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStaffInvitationList, useStaffList } from "../../api/lists/staff";
import { combineQueries } from "../../api/QueryResult";
import { IconButton } from "../../components/IconButton";
import { RowGroup } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { Section } from "../../components/Section";
import { EmptyState } from "../../components/states/EmptyState";
import { useMembership } from "../../hooks/useMembership";
import { InvitationRow } from "./InvitationRow";
import { StaffMemberRow } from "./StaffMemberRow";

/** A facility's staff, or a vendor's admins. */
export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, locationIds } = useMembership();
  if (locationIds.length === 0)
    return <StaffList organizationKind={role === "admin" ? "facility" : "vendor"} />;

  return (
    <ScrollScreen title={t("settings.staff.facility.title")}>
      <EmptyState
        icon={Lock}
        title={t("settings.staff.restrictedTitle")}
        message={t("settings.limitedAdmin")}
      />
    </ScrollScreen>
  );
}

function StaffList({
  organizationKind,
}: {
  organizationKind: "facility" | "vendor";
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = combineQueries(useStaffList(), useStaffInvitationList());
  const [members, invitations = []] = query.currentData ?? [];
  const isOnlyMember = members?.length === 1 && invitations.length === 0;
  const inviteAction = {
    label: t(`settings.staff.${organizationKind}.invite`),
    onPress: (): void => navigation.navigate("InviteStaff"),
  };
  const emptyState = (
    <EmptyState
      icon={UserAdd}
      title={t("settings.staff.onlyMemberTitle")}
      message={t(`settings.staff.${organizationKind}.onlyMemberMessage`)}
      action={inviteAction}
    />
  );

  return (
    <ListScreen
      title={t(`settings.staff.${organizationKind}.title`)}
      subtitle={t(`settings.staff.${organizationKind}.subtitle`)}
      actions={<IconButton icon={Add} variant="primary" {...inviteAction} />}
      list={{ ...query, currentData: members }}
      skeleton={{ rowCount: 4 }}
      listHeader={
        invitations.length > 0 && (
          <>
            <Section title={t("settings.invitation.title")}>
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </RowGroup>
            </Section>
            <Section title={t("settings.staff.members")} />
          </>
        )
      }
      renderItem={(member) => (
        <>
          {/* The key stops a recycled row from keeping another member's open sheet. */}
          <StaffMemberRow key={member.id} member={member} />
          {isOnlyMember && emptyState}
        </>
      )}
      emptyState={emptyState}
    />
  );
}
