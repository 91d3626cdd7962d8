import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Membership } from "../../api/generated";
import { roleIcons } from "../../components/account/roleIcons";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { useMembership } from "../../hooks/useMembership";
import { useAppDispatch } from "../../redux/hooks";
import { setMembershipId } from "../../redux/sessionSlice";

export function MembershipSection({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id: currentId } = useMembership();

  return (
    <Section title={t("account.memberships.title")}>
      <RowGroup>
        {memberships.map(({ id, role, organizationName }) => (
          <Row
            key={id}
            title={organizationName}
            subtitle={t(`roles.${role}`)}
            leading={<IconTile icon={roleIcons[role]} />}
            trailing={
              id === currentId &&
              memberships.length > 1 && (
                <Badge tone="success" label={t("account.memberships.current")} />
              )
            }
            onPress={id === currentId ? undefined : () => dispatch(setMembershipId(id))}
          />
        ))}
        <Row
          title={t("account.memberships.add")}
          subtitle={t("account.memberships.addHint")}
          leading={<IconTile icon={Add} tone="neutral" />}
          onPress={() => navigation.navigate("Onboarding")}
        />
      </RowGroup>
    </Section>
  );
}
