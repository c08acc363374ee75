import { countDaysBetween, daySchema, occurrenceSelectionSchema } from "@wrenhouse/domain";
import { z } from "zod";
import { eventRules } from "../services/calendar/eventRules";
import { listFamilyOccurrences } from "../services/calendar/occurrences";
import { cancelSeries, changeSeries } from "../services/calendar/seriesCommands";
import { defineCollectionRoutes } from "./collectionRoutes";
import { defineCommand, defineRoute } from "./route";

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
  defineCommand({
    method: "post",
    path: "/events/:id/change",
    access: "adult",
    bodySchema: occurrenceSelectionSchema.loose(),
    rules: eventRules,
    execute: (caller, { id, body: { originalDay, scope, ...changes } }) =>
      changeSeries(caller, id, { originalDay, scope }, changes),
  }),
  defineCommand({
    method: "post",
    path: "/events/:id/cancel",
    access: "adult",
    bodySchema: occurrenceSelectionSchema,
    rules: eventRules,
    execute: (caller, { id, body }) => cancelSeries(caller, id, body),
  }),
];
