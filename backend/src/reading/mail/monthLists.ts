import { insertMonth, readMonthHeading } from "../dates/monthHeadings";
import type { TextBlock } from "../prose";

/** Writes the month into each line of the list under a month's name, and removes those headings. */
export function completeMonthLists(blocks: TextBlock[]): TextBlock[] {
  let month: string | undefined;
  return blocks.flatMap((block) => {
    const heading = readMonthHeading(block.text);
    month = heading ?? month;
    if (heading) return [];
    if (!month) return block;

    const text = insertMonth(block.text, month);
    const [firstCell = "", ...otherCells] = block.cells ?? [];
    const cells = block.cells && [insertMonth(firstCell, month), ...otherCells];
    if (text === block.text && !block.isAttached) month = undefined;
    return { ...block, text, cells };
  });
}
