import { worker } from "workerpool";
import { readPdfPages } from "../reading/mail/pdfPages";

worker({ readPdfPages });
