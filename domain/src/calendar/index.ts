import { eventCollection } from "./event";

export * from "../recurrence";
export * from "./birthdays";
export * from "./clashes";
export * from "./event";
export * from "./occurrences";
export * from "./series";
export * from "./spanFormatting";
export * from "./timeSpan";

export const calendarCollections = [eventCollection];
