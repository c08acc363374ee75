import { eventCollection } from "./event";

export * from "./birthdays";
export * from "./clashes";
export * from "./event";
export * from "./feed";
export * from "./findOccurrence";
export * from "./occurrences";
export * from "./series";
export * from "./seriesDiff";
export * from "./seriesEdits";
export * from "./spanFormatting";
export * from "./timeSpan";

export const calendarCollections = [eventCollection];
