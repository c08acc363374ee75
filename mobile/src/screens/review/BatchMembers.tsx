import { isAdult, isAssignableDraft, type Draft } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { ScrollView } from "react-native";
import { Chip } from "../../controls/Chip";
import { useMemberOptions } from "../../components/form/useMemberOptions";
import { Column, Row } from "../../components/layout";
import { useAssignDrafts } from "../../hooks/useDraftBatch";
import { useHousehold } from "../../hooks/useHousehold";

function isForMember({ payload }: Draft, memberId: string): boolean {
  return [payload.memberIds, payload.assigneeId].flat().includes(memberId);
}

/** Sets who all the pending drafts of a batch are for. A member is selected if every draft that can name them does. */
export function BatchMembers({ batchId, drafts }: { batchId: string; drafts: Draft[] }) {
  const { currentMember } = useHousehold();
  const options = useMemberOptions();
  const assignDrafts = useAssignDrafts();
  const assignableDrafts = drafts.filter((draft) => draft.valid && isAssignableDraft(draft));
  if (assignableDrafts.length === 0 || options.length < 2 || !isAdult(currentMember)) return null;

  const sharedDrafts = assignableDrafts.filter(({ kind }) => kind !== "task");
  const comparedDrafts = sharedDrafts.length > 0 ? sharedDrafts : assignableDrafts;
  const selectedIds = options
    .map(({ value }) => value)
    .filter((memberId) => comparedDrafts.every((draft) => isForMember(draft, memberId)));
  const label = assignableDrafts.length === 1 ? "Who is it for?" : "Who is it all for?";

  function toggleMember(memberId: string) {
    const otherIds = selectedIds.filter((id) => id !== memberId);
    return assignDrafts({
      batchId,
      memberIds: selectedIds.includes(memberId) ? otherIds : [...otherIds, memberId],
    });
  }

  return (
    <Column gap="sm">
      <Text variant="smallLabel" color="secondary">
        {label}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="group" aria-label={label}>
          {options.map(({ value, ...option }) => (
            <Chip
              key={value}
              {...option}
              role="checkbox"
              isSelected={selectedIds.includes(value)}
              onPress={() => toggleMember(value)}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}
