import type { AppContext } from "@wrenhouse/backend/src/context";
import escapeHtml from "escape-html";
import { Router } from "express";
import type { CapturedMail, SmtpSink } from "./smtpSink";

function renderMessage({ to, subject, text }: CapturedMail): string {
  return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`;
}

export function createMailboxRouter(smtpSink: SmtpSink, _context: AppContext): Router {
  return Router().get("/", (_request, response) => {
    response.send(`<!doctype html>
      <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Wrenhouse mailbox</title>
      <style>
        :root { color-scheme: light dark; }
        body { font: 15px system-ui, sans-serif; max-width: 640px; margin: 32px auto; padding: 0 16px; }
        article { border: 1px solid #8884; border-radius: 16px; padding: 0 16px; margin: 16px 0; }
        pre { font: inherit; white-space: pre-wrap; }
      </style>
      <h1>Wrenhouse mailbox</h1>
      <p>Mail that the dev server sends stops here. <a href="/">Refresh</a></p>
      ${smtpSink.messages.map(renderMessage).join("") || "<p>No mail yet.</p>"}`);
  });
}
