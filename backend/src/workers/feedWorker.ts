import { worker } from "workerpool";
import { readCalendars } from "../reading/calendars/readCalendars";

worker({ readCalendars, warmUp: () => undefined });
