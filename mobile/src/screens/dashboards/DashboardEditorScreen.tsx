import { dashboardCollection, type FieldsOf } from "@wrenhouse/domain";
import { FormScreen, type RecordFormProps } from "../../components/form/FormScreen";
import { RecordEditor } from "../../components/form/RecordEditor";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { OnlineButton } from "../../components/OnlineButton";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDevice } from "../../hooks/useDevice";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../routeParams";

/** Bypasses the outbox: a screen that looks removed must already have lost its access. */
function RemoveDashboardButton({ dashboardId, name }: { dashboardId: string; name: string }) {
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const engine = useSyncEngine();

  async function removeDashboard() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${name}?`,
      message: "It stops showing your family's plans and forgets them. You can pair it again later.",
      confirmLabel: "Remove",
    });
    if (!isConfirmed) return;
    await engine.connection.request({ method: "DELETE", path: `/dashboards/${dashboardId}` });
    await engine.pull([dashboardCollection]);
    closeScreen();
  }

  return <OnlineButton label="Remove this screen" variant="danger" onPress={removeDashboard} />;
}

function DashboardForm({
  frame,
  initialValues,
  onSubmit,
}: RecordFormProps<FieldsOf<typeof dashboardCollection>>) {
  const { id, name = "" } = initialValues;
  const form = useSchemaForm(dashboardCollection.fieldsSchema, { name }, onSubmit);
  return (
    <FormScreen frame={frame} form={form}>
      <TextField control={form.control} name="name" label="Screen name" />
      {id !== undefined && <RemoveDashboardButton dashboardId={id} name={name} />}
    </FormScreen>
  );
}

export function DashboardEditorScreen({ route }: ScreenProps<"DashboardEditor">) {
  return (
    <RecordEditor
      collection={dashboardCollection}
      recordId={route.params.dashboardId}
      noun="wall screen"
      Form={DashboardForm}
    />
  );
}
