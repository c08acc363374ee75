export const CLIENT_SECRET = "stand-in secret";
const PAGE_SIZE = 10;

export interface StandInEvent {
  id: string;
  title: string;
  /** Both days or both instants. */
  start: string;
  end: string;
  location?: string;
  isCancelled?: boolean;
  isPrivate?: boolean;
}

export interface StandInCalendar {
  id: string;
  name: string;
  events: StandInEvent[];
}

/** The one account of a stand-in provider. Tests change its fields to change how the provider behaves. */
export class StandInAccount {
  readonly accessTokens = new Set<string>();
  readonly issuedRefreshTokens: string[] = [];
  readonly receivedRefreshTokens: string[] = [];
  isRevoked = false;
  grantsCalendarScope = true;
  clientSecret = CLIENT_SECRET;
  /** While this is set, API and revocation requests get a 429. */
  retryAfterSeconds: number | undefined;
  /** Replaces the origin of paging links. */
  pagingOrigin: string | undefined;

  /** The first of `calendars` is the primary one. */
  constructor(public calendars: StandInCalendar[]) {}

  revokeAccess(): void {
    this.isRevoked = true;
    this.accessTokens.clear();
  }

  listEvents(calendarId: string, from: string, to: string): StandInEvent[] {
    const events = this.calendars.find(({ id }) => id === calendarId)?.events ?? [];
    return events.filter(
      ({ start, end }) => Date.parse(end) > Date.parse(from) && Date.parse(start) < Date.parse(to),
    );
  }
}

/** Page 0 is empty and still has a successor, as both providers' pages may be. */
export function selectPage<Item>(items: Item[], pageIndex: number) {
  return {
    items: pageIndex === 0 ? [] : items.slice((pageIndex - 1) * PAGE_SIZE, pageIndex * PAGE_SIZE),
    hasNextPage: pageIndex * PAGE_SIZE < items.length,
  };
}
