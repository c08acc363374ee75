import { worker } from "workerpool";
import { startMemoryWatchdog } from "../adapters/memoryWatchdog";
import { readPdfPages } from "../reading/mail/pdfPages";

/** PDF.js puts no limit on what a compressed stream inflates to. */
const MAX_RESIDENT_BYTES = 1024 ** 3;

startMemoryWatchdog(MAX_RESIDENT_BYTES);
worker({ readPdfPages });
