import { DAY_MS, type EmailText, type InboundEmail } from "@wrenhouse/domain";
import type { Caller, FamilyScope } from "../../context";
import { getRawEmail } from "../../models/inboundEmails";
import type { AttachedFile } from "../../reading/mail/attachments";
import type { EmailContent } from "../../reading/mail/emailContent";
import type { PdfPage, readPdfPages } from "../../reading/mail/pdfPages";
import type { extractPlainText, unpackEmail } from "../../reading/mail/unpackEmail";
import { recognizeText } from "../capture/recognizeText";
import { getRecord } from "../records/recordQueries";
import { emailRules } from "./emailRules";

const MAX_FILES = 10;
const MAX_PDF_PAGES = 20;

// Emails arrive hours apart, and starting this worker takes longer than reading one.
export const MAIL_WORKER = { script: "mailWorker", timeoutMs: 30_000, idleTimeoutMs: DAY_MS };
const UNPACK_TASK = { ...MAIL_WORKER, method: "unpackEmail" };
const PLAIN_TEXT_TASK = { ...MAIL_WORKER, method: "extractPlainText" };
const PDF_TASK = { script: "pdfWorker", method: "readPdfPages", timeoutMs: 30_000 };

async function listPages(scope: FamilyScope, file: AttachedFile, content: EmailContent): Promise<PdfPage[]> {
  if (file.kind !== "pdf") return [{ image: file.bytes }];
  const input = { bytes: file.bytes, maxPages: MAX_PDF_PAGES };
  const { pages, pageCount } = await scope.adapters.workerPool.run<typeof readPdfPages>(
    PDF_TASK,
    scope.family.id,
    input,
  );
  if (pageCount > MAX_PDF_PAGES) {
    content.notices.push(`${file.label} has ${pageCount} pages. Only the first ${MAX_PDF_PAGES} were read.`);
  }
  if (pages.every((page) => "lines" in page && page.lines.length === 0)) {
    content.notices.push(`${file.label} has no text that could be read. Try a photo of it.`);
  }
  return pages;
}

/** A file that cannot be read adds a notice to `content`, and does not affect the rest of the email. */
async function addFilePages(scope: FamilyScope, file: AttachedFile, content: EmailContent): Promise<void> {
  try {
    for (const page of await listPages(scope, file, content)) {
      const { lines, isTruncated } = "image" in page ? await recognizeText(scope, page.image) : page;
      content.pages.push(lines);
      if (isTruncated)
        content.notices.push(`${file.label} has a very full page, which was read only in part.`);
    }
  } catch (error) {
    scope.logger.info({ kind: file.kind, err: error }, "An attachment could not be read");
    content.notices.push(`${file.label} couldn't be opened. It may be damaged, locked or too large.`);
    content.hasFileError = true;
  }
}

/** Turns the stored message and its attachments into text. Returns null if the message is malformed. */
export async function extractEmail(scope: FamilyScope, email: InboundEmail): Promise<EmailContent | null> {
  const { database, adapters, family } = scope;
  const raw = getRawEmail(database, email.id);
  const unpackedEmail = await adapters.workerPool.run<typeof unpackEmail>(UNPACK_TASK, family.id, raw);
  if (!unpackedEmail) return null;

  const { files, ...textParts } = unpackedEmail;
  const content: EmailContent = { ...textParts, pages: [], hasFileError: false };
  if (files.length > MAX_FILES)
    content.notices.push(`Only ${MAX_FILES} of the ${files.length} attachments were read.`);
  const isImage = (file: AttachedFile) => Number(file.kind === "image");
  const pdfsThenImages = files.toSorted((left, right) => isImage(left) - isImage(right));
  for (const file of pdfsThenImages.slice(0, MAX_FILES)) await addFilePages(scope, file, content);
  return { ...content, notices: [...new Set(content.notices)].slice(0, MAX_FILES) };
}

export async function getEmailText(caller: Caller, id: string): Promise<EmailText> {
  const { database, adapters, family } = caller;
  const raw = getRawEmail(database, getRecord(caller, emailRules, id).id);
  return { text: await adapters.workerPool.run<typeof extractPlainText>(PLAIN_TEXT_TASK, family.id, raw) };
}
