import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";

/** Shown in place of a record that was deleted while its screen was open. */
export function MissingRecordScreen({ noun }: { noun: string }) {
  return (
    <Screen title="Not here anymore">
      <EmptyView
        icon="trash-outline"
        title={`This ${noun} is gone`}
        message="Someone in your family may have deleted it."
      />
    </Screen>
  );
}
