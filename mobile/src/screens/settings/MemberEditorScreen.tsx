import { memberCollection } from "@wrenhouse/domain";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../routeParams";
import { MemberForm } from "./MemberForm";

export function MemberEditorScreen({ route }: ScreenProps<"MemberEditor">) {
  return (
    <RecordEditor
      collection={memberCollection}
      recordId={route.params.memberId}
      noun="member"
      Form={MemberForm}
    />
  );
}
