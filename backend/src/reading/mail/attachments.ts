import type { Attachment } from "postal-mime";
import { cleanLine } from "../text";
import { hasDatedEvent } from "./invitations";

const MAX_ATTACHMENT_MEGABYTES = 10;
/** Smaller images are logos, icons and tracking pixels. */
const MIN_IMAGE_BYTES = 8 * 1024;
const MAX_NAME_LENGTH = 80;
const SIGNATURE_BYTES = 32;

/**
 * Senders often label a file application/octet-stream, so its first bytes decide. They are matched as
 * Latin-1.
 */
const FILE_SIGNATURES = [
  { kind: "pdf", pattern: /^\s*%PDF-/ },
  { kind: "image", pattern: /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s },
  { kind: "invitation", pattern: /BEGIN:VCALENDAR/i },
] as const;

/** Parts that mail programs add, which nobody expects to be read. */
const AUXILIARY_TYPE = /signature|vcard|pgp-keys|x-amp-html/;

export interface AttachedFile {
  kind: "pdf" | "image" | "invitation" | "message";
  /** The quoted file name, or a general noun. It starts a sentence that the user reads. */
  label: string;
  bytes: Buffer;
}

function detectKind({ mimeType, filename }: Attachment, bytes: Buffer): AttachedFile["kind"] | undefined {
  if (mimeType === "message/rfc822" || /\.eml$/i.test(filename ?? "")) return "message";
  const signature = bytes.toString("latin1", 0, SIGNATURE_BYTES);
  return FILE_SIGNATURES.find(({ pattern }) => pattern.test(signature))?.kind;
}

export function classifyAttachments(attachments: Attachment[]): { files: AttachedFile[]; notices: string[] } {
  const files: AttachedFile[] = [];
  const notices: string[] = [];
  for (const attachment of attachments) {
    const bytes = Buffer.from(attachment.content as ArrayBuffer);
    const name = cleanLine(attachment.filename ?? "").slice(0, MAX_NAME_LENGTH);
    const label = name ? `“${name}”` : "An attachment";
    const kind = detectKind(attachment, bytes);
    if (AUXILIARY_TYPE.test(attachment.mimeType) || (kind === "image" && bytes.length < MIN_IMAGE_BYTES))
      continue;

    if (bytes.length > MAX_ATTACHMENT_MEGABYTES * 1024 ** 2) {
      notices.push(`${label} is over ${MAX_ATTACHMENT_MEGABYTES} MB, so it was ignored.`);
    } else if (kind === "invitation" && !hasDatedEvent(bytes)) {
      notices.push(`${label} is a damaged invitation, so it wasn't read.`);
    } else if (kind) {
      files.push({ kind, label, bytes });
    } else {
      notices.push(`${label} wasn't read. Only PDFs, invitations and JPEG, PNG, WebP or GIF pictures are.`);
    }
  }
  return { files, notices };
}
