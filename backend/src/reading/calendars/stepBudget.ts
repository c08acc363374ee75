import { CalendarContentError } from "./calendarContentError";

/** More than 20,000 occurrences of yearly series take, which are the most expensive ordinary ones. */
const MAX_STEPS_PER_CALENDAR = 2_000_000;

/** Bounds the work that one calendar can ask for. A step is one day or one candidate time that is examined. */
export class StepBudget {
  usedStepCount = 0;

  consumeSteps(stepCount: number): void {
    this.usedStepCount += stepCount;
    if (this.usedStepCount > MAX_STEPS_PER_CALENDAR) throw new CalendarContentError("too_complex");
  }
}
