import { joinRequestSchema, newFamilySchema } from "@wrenhouse/domain";
import { useState } from "react";
import type { StoredSession } from "../../auth/storedSession";
import { Button } from "../../controls/Button";
import { FormError } from "../../components/form/FormError";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { Column, Row } from "../../components/layout";
import { SegmentedControl } from "../../controls/SegmentedControl";
import { useDevice } from "../../hooks/useDevice";
import { useOnboarding } from "../../hooks/useOnboarding";
import { TimeZoneField } from "../settings/RegionalFields";
import { OnboardingLayout } from "./OnboardingLayout";

const MODE_OPTIONS = [
  { value: "create", label: "Start a family" },
  { value: "join", label: "Join with a code" },
];

export function FamilySetupScreen({ session }: { session: StoredSession }) {
  const { getRegionalSettings } = useDevice();
  const { createFamily, joinFamily, cancelSetup, deleteAccount } = useOnboarding();
  const [mode, setMode] = useState("create");
  const createForm = useSchemaForm(
    newFamilySchema,
    { displayName: "", name: "", groceryUrl: null, ...getRegionalSettings() },
    createFamily,
  );
  const joinForm = useSchemaForm(joinRequestSchema, { displayName: "", code: "" }, joinFamily);

  return (
    <OnboardingLayout title="Set up your home" message={`You're signed in as ${session.email}.`}>
      <SegmentedControl label="How to start" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === "create" ? (
        <Column key="create" gap="lg">
          <TextField
            control={createForm.control}
            name="displayName"
            label="Your name"
            autoComplete="given-name"
          />
          <TextField control={createForm.control} name="name" label="Family name" autoCapitalize="words" />
          <TimeZoneField control={createForm.control} name="timeZone" label="Time zone" />
          <FormError control={createForm.control} />
          <Button label="Create family" onPress={createForm.submit} />
        </Column>
      ) : (
        <Column key="join" gap="lg">
          <TextField
            control={joinForm.control}
            name="displayName"
            label="Your name"
            autoComplete="given-name"
          />
          <TextField
            control={joinForm.control}
            name="code"
            label="Invite code"
            hint="An adult in your family makes one in Family & Settings."
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormError control={joinForm.control} />
          <Button label="Join family" onPress={joinForm.submit} />
        </Column>
      )}
      <Row>
        <Button label="Sign out" variant="plain" isFlexible onPress={cancelSetup} />
        <Button label="Delete account" variant="plain" isFlexible onPress={deleteAccount} />
      </Row>
    </OnboardingLayout>
  );
}
