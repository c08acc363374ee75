import fc from "fast-check";
import { RRule } from "rrule";
import { expandRule } from "../../src/reading/calendars/expandRule";
import { parseRecurrenceRule } from "../../src/reading/calendars/recurrenceRule";
import { StepBudget } from "../../src/reading/calendars/stepBudget";
import { UTC_ZONE } from "../../src/reading/calendars/wallClock";

const RANGE = { fromMs: Date.UTC(2026, 2), toMs: Date.UTC(2028, 8) };
const RULES = [
  "FREQ=HOURLY;BYDAY=SA;BYMONTH=7;BYMINUTE=0,30",
  "FREQ=HOURLY;BYMONTHDAY=9",
  "FREQ=DAILY;BYMONTH=1,7;BYHOUR=8,17",
  "FREQ=WEEKLY",
  "FREQ=WEEKLY;BYDAY=SU,TU,SA",
  "FREQ=MONTHLY",
  "FREQ=MONTHLY;BYMONTHDAY=-2,15,31",
  "FREQ=MONTHLY;BYDAY=2WE,-1FR,5MO",
  "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=2,-1",
  "FREQ=YEARLY",
  "FREQ=YEARLY;BYDAY=20MO,-3SU",
  "FREQ=YEARLY;BYMONTH=5,11;BYDAY=-1TH",
  "FREQ=YEARLY;BYWEEKNO=1,30,-1;BYDAY=MO,SU",
  "FREQ=YEARLY;BYYEARDAY=60,-1",
];

test.each(RULES)("%s expands as it does in the rrule library", (baseRule) => {
  const variants = fc.record({
    startSeconds: fc.integer({ min: Date.UTC(2023, 0) / 1000, max: Date.UTC(2027, 0) / 1000 }),
    interval: fc.integer({ min: 1, max: 3 }),
    weekStart: fc.constantFrom("MO", "SU"),
    ending: fc.constantFrom("", ";COUNT=40", ";UNTIL=20270815T120000Z"),
  });
  fc.assert(
    fc.property(variants, ({ startSeconds, interval, weekStart, ending }) => {
      const text = `${baseRule};INTERVAL=${interval};WKST=${weekStart}${ending}`;
      const start = { wallMs: startSeconds * 1000, isDate: false, zone: UTC_ZONE };
      const oracle = new RRule({ ...RRule.parseString(text), dtstart: new Date(start.wallMs) });
      const times = expandRule(parseRecurrenceRule(text, start), start, RANGE, new StepBudget());
      expect(times.map(({ wallMs }) => new Date(wallMs))).toEqual(
        oracle.between(new Date(RANGE.fromMs), new Date(RANGE.toMs - 1), true),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
