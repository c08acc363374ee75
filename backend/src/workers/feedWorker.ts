import { worker } from "workerpool";
import { readCalendars } from "../reading/calendars/readCalendars";

// A call of `startWorker` only makes the pool load this script.
worker({ readCalendars, startWorker: () => undefined });
