import { isAdult } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Section } from "../../components/Section";
import { useHousehold } from "../../hooks/useHousehold";

type Suggestion = [icon: IconName, text: string];

const CHILD_SUGGESTIONS: Suggestion[] = [
  ["checkbox", "Which chores are left today?"],
  ["star", "How many points do I have?"],
  ["restaurant", "What's for dinner?"],
  ["calendar", "What's on this weekend?"],
];

function listAdultSuggestions(childName: string | undefined): Suggestion[] {
  return [
    ["calendar", childName ? `${childName} has swimming every Tuesday at 5` : "Haircut on Friday at 3"],
    ["notifications", "Remind me tonight to pack the lunches"],
    ["cart", "We need milk, eggs and apples"],
    ["bookmark", "Remember the spare key is in the shed"],
    ["help-circle", "What's on this weekend?"],
  ];
}

/** Selecting an example only fills the text box, so that trying one costs no AI action. */
export function Suggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const { members, currentMember } = useHousehold();
  const childName = members.find((member) => !isAdult(member))?.displayName;
  return (
    <Section title="Try saying">
      <ListCard>
        {(isAdult(currentMember) ? listAdultSuggestions(childName) : CHILD_SUGGESTIONS).map(
          ([icon, text]) => (
            <ListRow
              key={text}
              title={text}
              leading={<IconTile icon={icon} />}
              onPress={() => onSelect(text)}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
