import PostalMime, { type Email } from "postal-mime";
import type { TextBlock } from "../prose/textBlock";
import { cleanCharacters, cleanLine } from "../text";
import { classifyAttachments, type AttachedFile } from "./attachments";
import type { EmailContent } from "./emailContent";
import { splitForwards } from "./forwards";
import { parseHtmlBody } from "./htmlBlocks";
import { parsePlainTextBody } from "./plainTextBlocks";

const MAX_MESSAGE_COUNT = 10;
const MAX_MULTIPART_COUNT = 20;
const MAX_TEXT_LENGTH = 50_000;
/** Each block has a fixed cost to read, however short it is. */
const MAX_BLOCK_COUNT = 1500;
const OPAQUE_TYPE_PREFIX = "application/x-unparsed-";
const PARSER_OPTIONS = { forceRfc822Attachments: true, maxNestingDepth: MAX_MULTIPART_COUNT + 1 };

const NESTING_NOTICE = "Part of this email is nested too deeply to read.";
const LENGTH_NOTICE = "This email is very long, so only its first part was read.";

/** `files` holds the PDFs and images, whose text takes further steps to extract. */
type UnpackedEmail = Omit<EmailContent, "pages" | "hasFileError"> & { files: AttachedFile[] };

/** Retypes each multipart past the limit as an opaque attachment, so that the parts around it still parse. */
function flattenExcessMultiparts(raw: Buffer): Buffer {
  let multipartCount = 0;
  const retypeHeader = (header: string) =>
    ++multipartCount > MAX_MULTIPART_COUNT ? `Content-Type: ${OPAQUE_TYPE_PREFIX}` : header;
  return Buffer.from(
    raw.toString("latin1").replace(/^content-type:\s*multipart\//gim, retypeHeader),
    "latin1",
  );
}

/** Returns undefined if the MIME structure is so broken that it has no usable part. */
async function parseMime(raw: Buffer): Promise<Email | undefined> {
  const email = await PostalMime.parse(raw, PARSER_OPTIONS)
    .catch(() => PostalMime.parse(flattenExcessMultiparts(raw), PARSER_OPTIONS))
    .catch(() => undefined);
  const isMultipart = email?.headers.some(
    ({ key, value }) => key === "content-type" && /^multipart/i.test(value),
  );
  const firstPart = email?.text ?? email?.html ?? email?.attachments[0];
  return isMultipart && firstPart === undefined ? undefined : email;
}

function readBody({ html = "", text = "" }: Email) {
  const htmlBody = parseHtmlBody(html);
  const hasHtmlText = htmlBody.blocks.length > 0;
  const allBlocks = hasHtmlText ? htmlBody.blocks : parsePlainTextBody(text.slice(0, MAX_TEXT_LENGTH));
  let textLength = 0;
  const blocks: TextBlock[] = allBlocks
    .slice(0, MAX_BLOCK_COUNT)
    .filter((block) => (textLength += block.text.length) <= MAX_TEXT_LENGTH);
  const isSourceTruncated = htmlBody.isTruncated || (!hasHtmlText && text.length > MAX_TEXT_LENGTH);
  return { ...htmlBody, blocks, isTruncated: isSourceTruncated || blocks.length < allBlocks.length };
}

/** Adds one message to `result`, and returns the messages that are attached to it. */
function unpackMessage(email: Email, result: UnpackedEmail): AttachedFile[] {
  const { blocks, jsonLdScripts, isTruncated } = readBody(email);
  const attachments = email.attachments.filter(({ mimeType }) => !mimeType.startsWith(OPAQUE_TYPE_PREFIX));
  const { files, notices } = classifyAttachments(attachments);
  const selectFiles = (...kinds: AttachedFile["kind"][]) => files.filter(({ kind }) => kinds.includes(kind));
  const { notes, thread } = splitForwards({
    subject: cleanLine(email.subject ?? ""),
    senderName: cleanLine(email.from?.name ?? ""),
    dateText: email.date ?? "",
    blocks,
  });

  const isCoverNote = notes.length === 0 && selectFiles("message").length > 0;
  result.notes.push(...(isCoverNote ? thread : notes));
  if (!isCoverNote) result.threads.push(thread);
  result.jsonLdScripts.push(...jsonLdScripts);
  result.invitations.push(...selectFiles("invitation").map(({ bytes }) => bytes.toString()));
  result.files.push(...selectFiles("pdf", "image"));
  result.notices.push(...notices);
  if (isTruncated) result.notices.push(LENGTH_NOTICE);
  if (attachments.length < email.attachments.length) result.notices.push(NESTING_NOTICE);
  return selectFiles("message");
}

/** Returns null for a malformed message. */
export async function unpackEmail(raw: Buffer): Promise<UnpackedEmail | null> {
  const email = await parseMime(raw);
  if (!email) return null;
  const result: UnpackedEmail = {
    notes: [],
    threads: [],
    invitations: [],
    jsonLdScripts: [],
    files: [],
    notices: [],
  };
  const messageQueue = unpackMessage(email, result);
  for (const [index, { label, bytes }] of messageQueue.entries()) {
    if (index === MAX_MESSAGE_COUNT) {
      result.notices.push(`Only the first ${MAX_MESSAGE_COUNT} emails inside this one were read.`);
      break;
    }
    const attachedEmail = await parseMime(bytes);
    if (attachedEmail) messageQueue.push(...unpackMessage(attachedEmail, result));
    else result.notices.push(`${label} is damaged, so it wasn't read.`);
  }
  return result;
}

/** Returns the text that the Inbox shows, including that of attached messages. */
export async function extractPlainText(raw: Buffer): Promise<string> {
  const email = await parseMime(raw);
  if (!email) return "";
  const attachedMessages = classifyAttachments(email.attachments).files.filter(
    ({ kind }) => kind === "message",
  );
  const attachedEmails = await Promise.all(
    attachedMessages.slice(0, MAX_MESSAGE_COUNT).map(({ bytes }) => parseMime(bytes)),
  );
  const texts = [email, ...attachedEmails].map((each) => (each ? renderPlainText(each) : ""));
  return texts.join("\n\n").trim().slice(0, MAX_TEXT_LENGTH);
}

function renderPlainText(email: Email): string {
  if (email.text?.trim()) return cleanCharacters(email.text.slice(0, MAX_TEXT_LENGTH));
  return readBody(email)
    .blocks.map(({ text, isAttached }) => `${isAttached ? "\n" : "\n\n"}${text}`)
    .join("");
}
