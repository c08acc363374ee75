import { isMealIdea } from "@wrenhouse/domain";
import { EmptyView } from "../../components/EmptyView";
import { Section } from "../../components/Section";
import { usePendingDrafts } from "../../hooks/useDrafts";
import { useHousehold } from "../../hooks/useHousehold";
import { DraftCard } from "../drafts/DraftCard";

/** What the ideas screen shows before a request: the member's pending ideas, or else an introduction. */
export function UndecidedIdeas() {
  const { currentMember } = useHousehold();
  const ideas = usePendingDrafts().filter(
    (draft) => isMealIdea(draft) && draft.createdBy === currentMember.id,
  );
  if (ideas.length === 0) {
    return (
      <EmptyView
        icon="restaurant"
        title="What's for dinner?"
        message="Fill in as much or as little as you like. You get five whole recipes, and keep only the ones you want."
      />
    );
  }
  return (
    <Section title="From last time">
      {ideas.map((idea) => (
        <DraftCard key={idea.id} draft={idea} />
      ))}
    </Section>
  );
}
