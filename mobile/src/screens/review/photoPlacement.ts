import type { SourceBox } from "@wrenhouse/domain";

/** As a fraction of the photo, on each side of the marks. */
const FOCUS_MARGIN = 0.04;
/** The view never zooms in so far that it shows less than this fraction of the photo's width. */
const MIN_VISIBLE_WIDTH = 0.8;

export interface Size {
  width: number;
  height: number;
}

function getFocusRange(starts: number[], ends: number[]) {
  if (starts.length === 0) return { center: 0.5, length: 1 };
  const start = Math.max(0, Math.min(...starts) - FOCUS_MARGIN);
  const end = Math.min(1, Math.max(...ends) + FOCUS_MARGIN);
  return { center: (start + end) / 2, length: end - start };
}

/** Centers `focusCenter` in the frame, but leaves no gap at an edge that the photo could cover. */
function getOffset(frameLength: number, photoLength: number, focusCenter: number): number {
  const slack = frameLength - photoLength;
  return slack >= 0 ? slack / 2 : Math.min(0, Math.max(slack, frameLength / 2 - focusCenter * photoLength));
}

/** Returns where to draw `photo` in `frame` so that all of `marks`, or with none the whole photo, are in view. */
export function fitPhotoToMarks(photo: Size, frame: Size, marks: SourceBox[]) {
  const horizontal = getFocusRange(
    marks.map(({ x }) => x),
    marks.map(({ x, width }) => x + width),
  );
  const vertical = getFocusRange(
    marks.map(({ y }) => y),
    marks.map(({ y, height }) => y + height),
  );
  const scale = Math.min(
    frame.width / (Math.max(horizontal.length, MIN_VISIBLE_WIDTH) * photo.width),
    frame.height / (vertical.length * photo.height),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: getOffset(frame.width, width, horizontal.center),
    top: getOffset(frame.height, height, vertical.center),
  };
}
