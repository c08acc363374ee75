import { worker } from "workerpool";
import { startMemoryWatchdog } from "../adapters/memoryWatchdog";
import { assertPdfStreamSizes } from "../adapters/pdfStreamLimit";
import { readPdfPages } from "../reading/mail/pdfPages";

/** PDF.js puts no limit on what a compressed stream inflates to. */
const MAX_STREAM_BYTES = 256 * 1024 ** 2;
/** For what `assertPdfStreamSizes` does not measure. Decoding a color scan at 600 dpi needs about 550 MB. */
const MAX_RESIDENT_BYTES = 768 * 1024 ** 2;

const readCheckedPdfPages: typeof readPdfPages = async (input) => {
  await assertPdfStreamSizes(input.bytes, MAX_STREAM_BYTES);
  return readPdfPages(input);
};

startMemoryWatchdog(MAX_RESIDENT_BYTES);
worker({ readPdfPages: readCheckedPdfPages });
