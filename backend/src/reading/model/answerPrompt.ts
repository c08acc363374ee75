import { z } from "zod";
import { createTextSchema, type ModelPrompt } from "./prompt";

const answerSchema = z.object({
  answer: z
    .object({
      recordNumber: z.int().min(0).max(9999),
      quote: createTextSchema(300, "The exact words of that record that answer the question").min(1),
    })
    .nullable(),
});

/** The model only selects a record. The reply is worded from that record, so it can hold no invented fact. */
export function buildAnswerPrompt(
  question: string,
  askerName: string,
  records: { kind: string; text: string }[],
): ModelPrompt<z.infer<typeof answerSchema>> {
  return {
    name: "answer",
    instructions: [
      "You find the one record of a family organizer that answers a question, which may use other words than the record.",
      "A record that is only about a similar thing or about another person is no answer.",
      "A wrong record is worse than none: if in doubt, answer null.",
    ],
    data: {
      records: records.map(({ kind, text }, recordNumber) => ({ recordNumber, kind, text })),
      askerName,
      question,
    },
    replySchema: answerSchema,
    maxTokenCount: 1000,
  };
}
