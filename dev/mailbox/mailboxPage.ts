import escapeHtml from "escape-html";
import type { CapturedMail } from "./smtpSink";

const STYLE = `
  :root { color-scheme: light dark; background: Canvas; }
  body { font: 15px system-ui, sans-serif; max-width: 640px; margin: 32px auto; padding: 0 16px; }
  article { border: 1px solid #8884; border-radius: 16px; padding: 0 16px; margin: 16px 0; }
  pre { font: inherit; white-space: pre-wrap; }
  button { font: inherit; font-weight: 600; min-height: 44px; padding: 0 16px; margin: 0 8px 8px 0; border: 0;
    border-radius: 12px; background: #4642D0; color: white; cursor: pointer; }
  label { display: grid; gap: 12px; padding: 24px; margin-top: 8px; border: 2px dashed #888; border-radius: 16px; }`;

const SCRIPT = `
  async function forwardEmail(path, body) {
    const response = await fetch(path, { method: "POST", headers: { "content-type": "message/rfc822" }, body });
    document.querySelector("output").textContent = await response.text();
  }
  const forwardFiles = (files) => [...files].forEach((file) => forwardEmail("/forward/file", file));
  for (const button of document.querySelectorAll("button")) {
    button.onclick = () => forwardEmail("/forward/samples/" + encodeURIComponent(button.textContent));
  }
  document.querySelector("input").onchange = ({ target }) => forwardFiles(target.files);
  document.ondragover = (event) => event.preventDefault();
  document.ondrop = (event) => {
    event.preventDefault();
    forwardFiles(event.dataTransfer.files);
  };`;

function renderMessage({ to, subject, text }: CapturedMail): string {
  return `<article><h3>${escapeHtml(subject)}</h3><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`;
}

export function renderMailboxPage(sampleNames: string[], messages: CapturedMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Wrenhouse mailbox</title>
    <style>${STYLE}</style>
    <h1>Wrenhouse mailbox</h1>
    <h2>Forward to the demo family, as Dana</h2>
    ${sampleNames.map((name) => `<button>${escapeHtml(name)}</button>`).join("")}
    <label>Or drop an .eml file on this page <input type="file" accept=".eml" multiple></label>
    <p><output></output></p>
    <h2>Sent by the server</h2>
    <p>Mail that the dev server sends stops here. <a href="/">Refresh</a></p>
    ${messages.map(renderMessage).join("") || "<p>No mail yet.</p>"}
    <script>${SCRIPT}</script>`;
}
