interface ListGeometry {
  /** Of the rows that can be shown, most important first. */
  rowHeights: number[];
  /** Also counts the rows that the server or the list left out. */
  totalCount: number;
  availableHeight: number;
  rowGap: number;
  /** Of the "and 3 more" line. */
  footerHeight: number;
}

function countRowsWithin(rowHeights: number[], rowGap: number, maxHeight: number): number {
  let usedHeight = -rowGap;
  for (const [index, rowHeight] of rowHeights.entries()) {
    usedHeight += rowGap + rowHeight;
    if (usedHeight > maxHeight) return index;
  }
  return rowHeights.length;
}

/** Returns how many whole rows fit, leaving room for the footer unless every row is shown. */
export function countFittingRows({
  rowHeights,
  totalCount,
  availableHeight,
  rowGap,
  footerHeight,
}: ListGeometry): number {
  if (countRowsWithin(rowHeights, rowGap, availableHeight) === totalCount) return totalCount;
  return countRowsWithin(rowHeights, rowGap, availableHeight - footerHeight);
}
