import { worker } from "workerpool";
import { startMemoryWatchdog } from "../adapters/memoryWatchdog";
import { readPdfPages } from "../reading/mail/pdfPages";

/** PDF.js puts no limit on what a compressed stream inflates to. Color scans at 600 dpi need about 550 MB. */
const MAX_RESIDENT_BYTES = 768 * 1024 ** 2;

startMemoryWatchdog(MAX_RESIDENT_BYTES);
worker({ readPdfPages });
