import { Text } from "@wrenhouse/ui";
import { memo, useDeferredValue, useState } from "react";
import { EmptyView } from "../../components/EmptyView";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { TextBox } from "../../components/TextBox";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { MAX_HITS_PER_GROUP, useSearchGroups } from "./useSearchGroups";

const SearchGroups = memo(function SearchGroups({ query }: { query: string }) {
  const groups = useSearchGroups(query);
  const openRecord = useOpenRecord();
  if (query.trim() === "")
    return (
      <EmptyView icon="search" title="Find anything" message="Events, tasks, reminders, notes and recipes." />
    );
  if (groups.length === 0)
    return (
      <EmptyView icon="search" title="Nothing found" message="Check the spelling, or try fewer words." />
    );

  return groups.map(({ title, icon, collectionName, hits }) => (
    <Section key={title} title={title}>
      <ListCard>
        {hits.map((hit) => (
          <ListRow
            key={hit.id}
            title={hit.title}
            detail={hit.detail}
            leading={<IconTile icon={icon} />}
            onPress={() => openRecord({ collectionName, recordId: hit.id, originalDay: hit.originalDay })}
          />
        ))}
      </ListCard>
      {hits.length === MAX_HITS_PER_GROUP && (
        <Text variant="caption" color="secondary">
          Showing the first {MAX_HITS_PER_GROUP}. Add a word to narrow them down.
        </Text>
      )}
    </Section>
  ));
});

export function FindScreen() {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title="Search">
      <TextBox
        label="Search"
        placeholder="Search everything"
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoFocus
        autoCorrect={false}
      />
      <SearchGroups query={deferredQuery} />
    </Screen>
  );
}
