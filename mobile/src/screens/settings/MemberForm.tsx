import { useNavigation } from "@react-navigation/native";
import {
  canManageRole,
  isLastParent,
  MEMBER_COLORS,
  memberCollection,
  pickNextColor,
} from "@wrenhouse/domain";
import type { FieldsOf, Member } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { useWatch } from "react-hook-form";
import { Button } from "../../controls/Button";
import { SingleChoiceField } from "../../components/form/ChoiceFields";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { OptionalDateField } from "../../components/form/OptionalDateField";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold, type Household } from "../../hooks/useHousehold";
import { listAssignableRoles, ROLE_DESCRIPTIONS, ROLE_LABELS } from "./roles";

/** Returns why `member` can be neither demoted nor removed, if that is so. */
function findRoleLockReason(member: Member, { currentMember, members }: Household): string | undefined {
  if (!canManageRole(currentMember, member.role)) return "Only a parent can change a parent's role.";
  if (isLastParent(member, members)) return "To change this, first make someone else a parent.";
  return undefined;
}

function RemoveMemberButton({ member }: { member: Member }) {
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const deleteWithUndo = useDeleteWithUndo();

  async function removeMember() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${member.displayName}?`,
      message:
        "They will be signed out and lose their points and connected calendars. Their tasks stay, unassigned.",
      confirmLabel: "Remove",
    });
    if (!isConfirmed) return;
    await deleteWithUndo(memberCollection, member.id, `Removed ${member.displayName}`);
    closeScreen();
  }

  return <Button label="Remove from family" variant="danger" onPress={removeMember} />;
}

export function MemberForm({
  frame,
  initialValues,
  onSubmit,
}: RecordFormProps<FieldsOf<typeof memberCollection>>) {
  const navigation = useNavigation();
  const household = useHousehold();
  const { members, currentMember } = household;
  const form = useSchemaForm(
    memberCollection.fieldsSchema,
    { displayName: "", role: "child", color: pickNextColor(members), birthday: null, ...initialValues },
    onSubmit,
  );
  const { control } = form;
  const [displayName, role] = useWatch({ control, name: ["displayName", "role"] });

  const member = members.find(({ id }) => id === initialValues.id);
  const roleLockReason = member && findRoleLockReason(member, household);
  const roleOptions = roleLockReason
    ? [{ value: role, label: ROLE_LABELS[role] }]
    : listAssignableRoles(currentMember);
  const colorOptions = MEMBER_COLORS.map(({ name, light }) => ({
    value: light,
    label: name,
    leading: <Avatar member={{ displayName: displayName.trim(), color: light }} />,
  }));

  return (
    <FormScreen frame={frame} form={form}>
      <TextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoFocus={!member}
      />
      <SingleChoiceField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint={roleLockReason ?? ROLE_DESCRIPTIONS[role]}
      />
      <SingleChoiceField control={control} name="color" label="Color" options={colorOptions} />
      <OptionalDateField control={control} name="birthday" label="Birthday" />
      {member?.userId === null && !roleLockReason && (
        <Button
          label={`Invite ${member.displayName} to sign in`}
          variant="secondary"
          onPress={() => navigation.navigate("Invite", { memberId: member.id })}
        />
      )}
      {member && member.id !== currentMember.id && !roleLockReason && <RemoveMemberButton member={member} />}
    </FormScreen>
  );
}
