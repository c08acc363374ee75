import { dashboardCollection, pairingRequestSchema } from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useDevice } from "../../hooks/useDevice";
import { useSyncEngine } from "../../hooks/useSyncEngine";

export function DashboardPairingScreen() {
  const { wallUrl, createId } = useDevice();
  const engine = useSyncEngine();
  const [id] = useState(createId);
  const form = useSchemaForm(pairingRequestSchema, { id, code: "", name: "Kitchen" }, async (request) => {
    await engine.connection.post("/dashboards", request);
    await engine.pull([dashboardCollection]);
  });

  return (
    <FormScreen frame={{ title: "Pair a screen", submitLabel: "Pair", needsConnection: true }} form={form}>
      <Card>
        <Text>On your tablet or TV, open the Wrenhouse Wall app, or this address in its browser:</Text>
        <Text variant="label" selectable>
          {wallUrl}
        </Text>
      </Card>
      <TextField
        control={form.control}
        name="code"
        label="Code on the screen"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="name"
        label="Screen name"
        hint="Where it is, such as Kitchen or Hall."
      />
    </FormScreen>
  );
}
