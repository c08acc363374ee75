import { eventCollection } from "./event";

export * from "./event";

export const calendarCollections = [eventCollection];
