import { z } from "zod";
import { summarizeChanges } from "../services/records/pullChanges";
import { defineRoute } from "./route";

export const changeEndpoints = [
  defineRoute({
    method: "get",
    path: "/changes",
    access: "member",
    querySchema: z.object({ since: z.string().optional() }),
    handle: (caller, { query }) => summarizeChanges(caller, query.since),
  }),
];
