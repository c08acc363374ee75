import type { AppContext } from "@wrenhouse/backend/src/context";
import { readHeaders } from "@wrenhouse/backend/src/reading/mail/headers";
import { raw as parseRawBody, Router, type Response } from "express";
import type { SendMailOptions } from "nodemailer";
import { createDemoForwarder } from "../standIns/inbox/demoForwarder";
import { renderMailboxPage } from "./mailboxPage";
import type { SmtpSink } from "./smtpSink";

export function createMailboxRouter(smtpSink: Pick<SmtpSink, "messages">, context: AppContext): Router {
  const getSamples = (): Partial<Record<string, SendMailOptions>> =>
    createDemoForwarder(context)?.samples ?? {};

  async function forwardAndRespond(message: SendMailOptions | undefined, response: Response): Promise<void> {
    const receipt = message && (await createDemoForwarder(context)?.forwardEmail(message));
    if (receipt) response.type("text").send("Forwarded. Open More, then Inbox, in the app.");
    else
      response
        .status(404)
        .type("text")
        .send("Nothing was forwarded: the sample or the demo family is missing.");
  }

  return Router()
    .get("/", (_request, response) => {
      response.send(renderMailboxPage(Object.keys(getSamples()), smtpSink.messages));
    })
    .post("/forward/samples/:name", (request, response) =>
      forwardAndRespond(getSamples()[request.params.name], response),
    )
    .post(
      "/forward/file",
      parseRawBody({ type: "message/rfc822", limit: "40mb" }),
      async (request, response) => {
        const content = request.body as Buffer;
        const { subject } = await readHeaders(content);
        const attachments = [{ content, contentType: "message/rfc822" }];
        await forwardAndRespond({ subject: `Fwd: ${subject}`, attachments }, response);
      },
    );
}
