const ERROR_NAME = "CalendarContentError";
const MAX_EVENTS_PER_CONNECTION = 20_000;

const MESSAGES = {
  not_a_calendar: "That address sent a web page or another file, not a calendar.",
  truncated: "The calendar was cut off before its end.",
  too_complex: "This calendar's events repeat in ways that take too long to work out.",
  too_many_events: `This calendar has over ${MAX_EVENTS_PER_CONNECTION.toLocaleString("en-US")} events, which is too many to show.`,
};

/** The content as a whole cannot be used, so the stored events must stay. The message can be shown to the user. */
export class CalendarContentError extends Error {
  override readonly name = ERROR_NAME;

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}

/** An error from a worker process keeps its name and loses its class. */
export function isCalendarContentError(error: Error): boolean {
  return error.name === ERROR_NAME;
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENTS_PER_CONNECTION) throw new CalendarContentError("too_many_events");
}
