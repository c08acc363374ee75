import { countDaysBetween, daySchema } from "@wrenhouse/domain";
import { z } from "zod";
import { eventRules } from "../services/calendar/eventRules";
import { listFamilyOccurrences } from "../services/calendar/occurrences";
import { defineCollectionRoutes } from "./collectionRoutes";
import { defineRoute } from "./route";

const MAX_RANGE_DAYS = 400;

const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from < to, { path: ["to"], error: 'Must be after "from"' })
  .refine(({ from, to }) => countDaysBetween(from, to) <= MAX_RANGE_DAYS, {
    path: ["to"],
    error: `Must be at most ${MAX_RANGE_DAYS} days after "from"`,
  });

export const eventEndpoints = [
  ...defineCollectionRoutes(eventRules),
  defineRoute({
    method: "get",
    path: "/events/occurrences",
    access: "member",
    querySchema: dayRangeSchema,
    handle: (caller, { query }) => ({ items: listFamilyOccurrences(caller, query) }),
  }),
];
