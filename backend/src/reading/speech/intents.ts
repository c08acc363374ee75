import type { DraftKind, Meal } from "@wrenhouse/domain";
import type { When } from "../dates";

export type SpokenKind = Exclude<DraftKind, "recipe" | "artwork">;

/** Something to add, as it was said. `buildProposal` applies the defaults and makes the payload. */
export interface SpokenItem {
  kind: SpokenKind;
  /** For a note, its text; for a shopping item, its amount and name; for a meal, the dish. */
  title: string;
  when: When;
  memberIds: string[];
  location?: string;
  /** How long before an event to be reminded. */
  reminderMinutes?: number;
  points?: number;
  meal?: Meal;
  rawText: string;
}

/** The fields that a correction states. */
export interface SpokenChanges extends Partial<Omit<SpokenItem, "rawText">> {
  when: When;
  /** Whether `memberIds` join the current members ("Mia too") instead of replacing them. */
  keepsMembers?: boolean;
  isAllDay?: boolean;
  shiftMinutes?: number;
  /** The "4" of "make that 4": an hour, points or a quantity, depending on what is changed. */
  bareNumber?: number;
}

export interface SearchTerm {
  stem: string;
  /** False for a verb or a function word, which a record may word differently. */
  isRequired: boolean;
}

/** How the speaker described existing records. */
export interface RecordReference {
  terms: SearchTerm[];
  memberIds: string[];
  when: When;
  /** Set for "before 3" and "after 3". */
  timeBound?: "before" | "after";
  kind?: SpokenKind | "recipe";
}

export interface Question extends RecordReference {
  aspect?: "when" | "where" | "who" | "points" | "availability" | "next";
  meal?: Meal;
  /** Whether it says "I" or "my". */
  isAboutSpeaker: boolean;
  /** Whether it continues the previous question, as "what about Sunday" does. */
  isFollowUp: boolean;
}

export type SmallTalkTopic =
  "greeting" | "thanks" | "farewell" | "help" | "confirmation" | "completion" | "abandoned" | "other";

export type Edit = { type: "change"; changes: SpokenChanges } | { type: "cancel"; isWholeSeries: boolean };

/** `fallbackItems` are proposed if no record fits `target`: "give the dishes to Mia" may be a new task. */
export type EditIntent = Edit & { target: RecordReference; fallbackItems?: SpokenItem[] };

export type SpeechIntent =
  | EditIntent
  | { type: "create"; items: SpokenItem[] }
  /** Changes what the conversation last mentioned. */
  | { type: "amend"; changes: SpokenChanges }
  /** Drops what the conversation last mentioned. Only an explicit request ("cancel it") applies to a saved record. */
  | { type: "withdraw"; isExplicit: boolean }
  | { type: "question"; question: Question }
  | { type: "smallTalk"; topic: SmallTalkTopic };

export interface SpeechReading {
  intents: SpeechIntent[];
  /** Whether part of the transcript was guessed at or not understood, so that another reader may do better. */
  isUnsure: boolean;
}
