import { useNavigation } from "@react-navigation/native";
import Mobile from "iconsax-react-nativejs/dist/esm/Mobile";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Employee, useCreateInvitationMutation } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { IconTile } from "../../../components/IconTile";
import type { RowProps } from "../../../components/Row";
import { RowCard } from "../../../components/RowGroup";
import { Section } from "../../../components/Section";
import { WrapRow } from "../../../components/WrapRow";
import { showSuccessToast } from "../../../services/toast";

/** Whether the employee uses the app, with a way to invite them. */
export function SignInSection({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createInvitation] = useCreateInvitationMutation();
  const { id: employeeId, email, hasAccount } = employee;

  async function resendInvitation(address: string): Promise<void> {
    await createInvitation({ body: { email: address, role: "employee" } }).unwrap();
    showSuccessToast(t("people.signIn.resent"));
  }

  function buildRowProps(): RowProps {
    if (hasAccount) {
      return {
        title: t("people.signIn.linked"),
        subtitle: email,
        leading: <IconTile icon={Mobile} tone="success" />,
      };
    }
    if (email) {
      return {
        title: t("people.signIn.invited"),
        subtitle: email,
        children: (
          <WrapRow>
            <Button
              label={t("people.signIn.resend")}
              variant="secondary"
              isCompact
              onPress={() => resendInvitation(email)}
            />
          </WrapRow>
        ),
      };
    }
    return {
      title: t("people.signIn.addEmail"),
      subtitle: t("people.signIn.addEmailHint"),
      onPress: () => navigation.navigate("EmployeeEditor", { employeeId }),
    };
  }

  return (
    <Section title={t("people.signIn.title")}>
      <RowCard leading={<IconTile icon={Sms} />} {...buildRowProps()} />
    </Section>
  );
}
