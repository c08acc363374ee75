import { createWordSet, splitWords } from "../text";
import type { TextBlock } from "./textBlock";

const LABELS = {
  date: createWordSet(`
    when, date, dates, date time, date and time, day date, start date, starts, begins, scheduled for, departs,
    check in`),
  weekday: createWordSet("day, days, day time, days times, meets, schedule"),
  time: createWordSet(
    "time, times, start time, start, kickoff, kick off, tip off, first pitch, window, arrival window, time slot, slot",
  ),
  endTime: createWordSet("end time, end, ends, end date, check out"),
  due: createWordSet("due, due date, date due, due by, due on, pay by, deadline"),
  location: createWordSet(`
    where, location, place, venue, address, field, room, court, site, gym, rink, pool, park, arena, pitch,
    facility, office, clinic, store`),
  title: createWordSet(`
    what, event, activity, title, class, course, program, session, camp, service, visit, type, reason,
    reason for visit, topic, description, assignment, item, meet, procedure`),
  opponent: createWordSet("opponent, opponents, vs, versus, against, matchup, opposition"),
  homeTeam: createWordSet("home, home team"),
  awayTeam: createWordSet("away, away team, visitor, visitors"),
  people: createWordSet(
    "who, patient, student, child, participant, player, camper, name, for, attendee, swimmer",
  ),
};
const LABEL_QUALIFIERS = createWordSet(`
  event, appointment, appt, visit, session, class, game, match, meeting, party, program, reservation, payment,
  name, drop, off, pickup, delivery, scheduled, show, performance, practice, lesson, concert, race`);

type FieldName = keyof typeof LABELS;
export type Fields = Partial<Record<FieldName, string>>;

/** A block, or the labelled lines or table row that describe one thing. */
export interface FieldBlock extends TextBlock {
  fields?: Fields;
}

const FIELD_NAMES = Object.keys(LABELS) as FieldName[];
const HOME_OR_AWAY = /^(home|away)$/i;
const LABELLED_LINE = /^\W*([^:\d]{2,25}):\s*(.*)$/;

/** A label may have a qualifier that adds nothing, as in "Game time" and "Student name". */
function findFieldName(label: string): FieldName | undefined {
  const words = splitWords(label).map(({ folded }) => folded);
  const forms = [words, words.filter((word) => !LABEL_QUALIFIERS.has(word))];
  return forms.map((form) => FIELD_NAMES.find((name) => LABELS[name].has(form.join(" ")))).find(Boolean);
}

function isHeaderRow(cells: string[]): boolean {
  const names = cells.map(findFieldName);
  return (
    new Set(names.filter(Boolean)).size >= 2 ||
    names.slice(1).some((name) => name === "date" || name === "due")
  );
}

/** In aligned text, a long time such as "10:00 AM" leaves only one space before the next cell. */
function separateTimeCell(cells: string[], columnCount: number): string[] {
  return cells.length < columnCount
    ? cells.flatMap((cell) => cell.split(/(?<=\d ?[ap]m) (?=[a-z]{3})/i))
    : cells;
}

/** Labels the cells of each table row from its table's header row, and drops the header. */
function labelTableRows(blocks: TextBlock[]): FieldBlock[] {
  let columns: (FieldName | undefined)[] = [];
  return blocks.flatMap((block) => {
    const cells = separateTimeCell(block.cells ?? [], columns.length);
    if (isHeaderRow(cells)) {
      columns = cells.map(findFieldName);
      return [];
    }
    if (cells.length === 0 || columns.length === 0) return block;
    if (cells.length !== columns.length && !block.isAttached) return block;
    const fields: Fields = {};
    for (const [index, name] of columns.entries()) {
      if (name && cells[index]) fields[name] = [fields[name], cells[index]].filter(Boolean).join(", ");
    }
    fields.title ??= cells.find(
      (cell, index) =>
        !columns[index] && /^\D{4,}$|\p{L}{4} \p{L}{2}/u.test(cell) && !HOME_OR_AWAY.test(cell),
    );
    // A short row, such as "Apr 24 | Bye", does not follow the columns.
    return cells.length < columns.length - 1 ? block : { ...block, fields, isAttached: false };
  });
}

/** Reads "When: Friday", a two-cell row, or a label that has its value on the following lines. */
function readLabel({ text, cells }: TextBlock): { name: FieldName | undefined; value: string } | undefined {
  const filledCells = cells?.filter(Boolean);
  const [label, value = ""] =
    filledCells?.length === 2 && !/: ./.test(filledCells[0] ?? "")
      ? filledCells
      : (LABELLED_LINE.exec(text)?.slice(1) ?? [text]);
  const name = findFieldName(label ?? "");
  return name || (value && !/\d/.test(text)) ? { name, value } : undefined;
}

function appendBlock(record: FieldBlock, { text, sourceBoxes = [] }: TextBlock): void {
  record.text += `\n${text}`;
  record.sourceBoxes = [...(record.sourceBoxes ?? []), ...sourceBoxes];
}

/** Joins consecutive labelled lines into one record. A repeated label starts the next record. */
export function groupFields(blocks: TextBlock[]): FieldBlock[] {
  const grouped: FieldBlock[] = [];
  let record: (FieldBlock & { fields: Fields }) | undefined;
  /** The field whose label stood alone on its line. */
  let openName: FieldName | undefined;

  for (const block of labelTableRows(blocks)) {
    const label = block.fields ? undefined : readLabel(block);
    if (label?.name) {
      if (record && !(label.name in record.fields)) appendBlock(record, block);
      else grouped.push((record = { ...block, isHeading: false, fields: {} }));
      record.fields[label.name] = label.value;
      openName = label.value ? undefined : label.name;
    } else if (record && openName && !block.cells && (!record.fields[openName] || block.isAttached)) {
      appendBlock(record, block);
      record.fields[openName] = [record.fields[openName], block.text].filter(Boolean).join(", ");
    } else {
      grouped.push(block);
      openName = undefined;
      // A line with an unknown label, such as "Provider: Dr. Lee", does not end the record.
      if (!label) record = undefined;
    }
  }
  return grouped;
}
