import { FlashList } from "@shopify/flash-list";
import { compareByCreation, noteCollection } from "@wrenhouse/domain";
import { MAX_WIDTH, SPACING } from "@wrenhouse/ui";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../controls/FloatingButton";
import { Screen } from "../../components/Screen";
import { TextBox } from "../../components/TextBox";
import { useIsLoaded, useRecords } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { searchNotes } from "../search/recordSearches";
import { NoteCard } from "./NoteCard";

const MIN_CARD_WIDTH = 340;

function NoNotesView({ isSearching }: { isSearching: boolean }) {
  if (!useIsLoaded(noteCollection)) return <LoadingView />;
  if (isSearching)
    return <EmptyView icon="search" title="No note matches" message="Try another word or a tag." />;
  return (
    <EmptyView
      icon="bookmark"
      title="Nothing to remember yet"
      message="Keep locker codes, shoe sizes and Wi-Fi passwords here, then ask the assistant for them."
    />
  );
}

export function MemoryScreen({ navigation }: ScreenProps<"Memory">) {
  const [query, setQuery] = useState("");
  const notes = searchNotes(useRecords(noteCollection), query).sort(compareByCreation).reverse();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_WIDTH.page);
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CARD_WIDTH));
  const floatingButtons = (
    <>
      <FloatingButton
        icon="camera"
        label="Add a note from a photo"
        isSecondary
        onPress={() => navigation.navigate("Capture", { intent: "memory" })}
      />
      <FloatingButton
        icon="mic"
        label="Add a note by voice"
        isSecondary
        onPress={() => navigation.navigate("Assistant", { initialText: "Remember that " })}
      />
      <FloatingButton icon="add" label="Add note" onPress={() => navigation.navigate("NoteEditor", {})} />
    </>
  );
  return (
    <Screen title="Memory" isScrollable={false} isFullWidth floatingButtons={floatingButtons}>
      <TextBox
        label="Search notes"
        placeholder="Search notes and tags"
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoCorrect={false}
      />
      <FlashList
        data={notes}
        masonry
        numColumns={columnCount}
        // Offsets the side margins of the cards.
        style={{ marginHorizontal: -SPACING.xs }}
        keyExtractor={(note) => note.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListEmptyComponent={<NoNotesView isSearching={query.trim() !== ""} />}
        renderItem={({ item }) => <NoteCard note={item} />}
      />
    </Screen>
  );
}
