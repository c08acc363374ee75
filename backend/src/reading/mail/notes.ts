import { addDays, formatDay, type Day } from "@wrenhouse/domain";
import { convertNumberWords } from "../dates";
import { listProseFindings, type Finding } from "../prose";
import { getFindingDate } from "../prose/duplicates";
import { readProposals } from "../speech/proposals/readProposals";
import { pattern, toAlternation, type ReadingContext } from "../text";
import type { EmailMessage } from "./emailContent";

const INSTRUCTION_LEAD_IN = toAlternation(`
  remind \\w+, (?:add|set) an? (?:task|reminder), (?:i |we )?(?:need|have) to, don't forget, remember to`);
/** The speech reader is built for short text, so an instruction has a maximum length. */
const INSTRUCTION = pattern`\b${INSTRUCTION_LEAD_IN}\b.{0,500}`;
const MAX_INSTRUCTION_COUNT = 10;

const SENTENCE_BOUNDARY = /(?<=[.!?]) /;
const LEAD_TIME = pattern`\b(the|a|\d\d?) (day|night|week)s? before\b.*`;
const REMINDER_REQUEST = pattern`^(?:please )?remind (?:me|us)\b`;

/** Returns `message` with its subject as its first line, if a member wrote it to ask for a reminder. */
export function toReminderNote(message: EmailMessage): EmailMessage | undefined {
  const blocks = [{ text: message.subject }, ...message.blocks];
  return blocks.slice(0, 2).some(({ text }) => REMINDER_REQUEST.test(text))
    ? { ...message, blocks }
    : undefined;
}

/** Writes "the day before" or "2 weeks before" as a date. */
function replaceLeadTime(instruction: string, eventDay: Day): string {
  return convertNumberWords(instruction).replace(LEAD_TIME, (_, count: string, unit: string) => {
    const dayCount = (Number(count) || 1) * (unit.toLowerCase() === "week" ? 7 : 1);
    return `on ${formatDay(addDays(eventDay, -dayCount), "en-US", "monthAndDay")}`;
  });
}

/** Keeps the sentences before the one that holds an instruction. */
function removeInstruction(text: string): string {
  const sentences = text.split(SENTENCE_BOUNDARY);
  const instructionIndex = sentences.findIndex((sentence) => INSTRUCTION.test(sentence));
  return instructionIndex < 0 ? text : sentences.slice(0, instructionIndex).join(" ");
}

/** Without a title, this becomes a "Couldn't read this" draft that shows the text of `instructions`. */
function buildUnreadFinding(instructions: string[]): Finding {
  return { kind: "reminder", payload: { title: "" }, rawText: instructions.join("\n") };
}

/** A forwarder's instruction, such as "remind me to buy a card", is read as if it had been spoken. */
export function readNote({ blocks }: EmailMessage, context: ReadingContext, eventDay?: Day): Finding[] {
  const instructions = blocks.flatMap(({ text }) => INSTRUCTION.exec(text)?.[0] ?? []);
  const excessInstructions = instructions.slice(MAX_INSTRUCTION_COUNT);
  const otherBlocks = blocks.map((block) => ({ ...block, text: removeInstruction(block.text) }));
  return [
    ...instructions
      .slice(0, MAX_INSTRUCTION_COUNT)
      .flatMap((instruction) =>
        readProposals(eventDay ? replaceLeadTime(instruction, eventDay) : instruction, context),
      ),
    ...(excessInstructions.length > 0 ? [buildUnreadFinding(excessInstructions)] : []),
    ...listProseFindings(otherBlocks, context).filter(getFindingDate),
  ];
}
