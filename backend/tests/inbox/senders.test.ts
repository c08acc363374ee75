import { generateKeyPairSync } from "node:crypto";
import { dkimSign } from "mailauth/lib/dkim/sign";
import { setUpServer } from "../support/setUpServer";
import { createInboxOptions, sendEmail } from "./support";

const { privateKey, publicKey } = generateKeyPairSync("rsa", {
  modulusLength: 1024,
  privateKeyEncoding: { type: "pkcs8", format: "pem" },
  publicKeyEncoding: { type: "spki", format: "der" },
});
const DKIM_RECORD = `v=DKIM1; k=rsa; p=${publicKey.toString("base64")}`;

const server = setUpServer(() =>
  createInboxOptions({
    "key._domainkey.example.net": DKIM_RECORD,
    "key._domainkey.example.com": DKIM_RECORD,
    "timeout.example": Object.assign(new Error("Query timed out"), { code: "ETIMEOUT" }),
  }),
);
// These tests end at the SMTP reply, so no parsing worker needs to start.
beforeEach(() => server.context.adapters.emailLoops.stop());

async function sendAndGetOutcome(parent, message = {}) {
  await sendEmail(server, parent, message);
  const { status, reason } = (await parent.list("/inbox")).at(-1);
  return status === "rejected" ? reason : "accepted";
}

async function signMessage(from, signingDomain, options = {}) {
  const message = `From: ${from}\r\nSubject: Recital\r\n\r\nThe recital is on May 4.\r\n`;
  const { signatures } = await dkimSign(message, {
    signatureData: [{ signingDomain, selector: "key", privateKey, ...options }],
  });
  return signatures + message;
}

describe("sender checks", () => {
  test("a parent's address with an SPF pass is accepted, in any letter case", async () => {
    const parent = await server.createFamily({ email: "dana@example.com" });
    expect(await sendAndGetOutcome(parent, { from: "Dana@Example.COM" })).toBe("accepted");
  });

  test("a parent's address from the wrong server is rejected", async () => {
    const parent = await server.createFamily({ email: "dana@example.net" });
    expect(await sendAndGetOutcome(parent)).toBe("unverified_sender");
  });

  test("a child's address is rejected", async () => {
    const parent = await server.createFamily();
    const child = await server.joinFamily(parent, "child", "Sam");
    expect(await sendAndGetOutcome(parent, { from: child.email })).toBe("child_sender");
  });

  test("a parent of another family is rejected", async () => {
    const [parent, neighbour] = [await server.createFamily(), await server.createFamily()];
    expect(await sendAndGetOutcome(parent, { from: neighbour.email })).toBe("unknown_sender");
  });

  test("SPF and DKIM passes for another domain do not verify the From header", async () => {
    const parent = await server.createFamily({ email: "dana@example.net" });
    const envelope = { from: "other@example.com", to: parent.family.inboxAddress };
    const raw = await signMessage(parent.email, "example.com");
    expect(await sendAndGetOutcome(parent, { envelope, raw })).toBe("unverified_sender");
  });

  test("an aligned DKIM signature is enough when SPF fails", async () => {
    const parent = await server.createFamily({ email: "dana@example.net" });
    const raw = await signMessage(parent.email, "example.net");
    expect(await sendAndGetOutcome(parent, { raw })).toBe("accepted");
  });

  test("a signature that does not cover appended text is not enough", async () => {
    const parent = await server.createFamily({ email: "dana@example.net" });
    const signed = await signMessage(parent.email, "example.net", { maxBodyLength: 10 });
    expect(await sendAndGetOutcome(parent, { raw: `${signed}Appended\r\n` })).toBe("unverified_sender");
  });

  test("a message with two From headers is not verified by either", async () => {
    const parent = await server.createFamily();
    const envelope = { from: "other@example.com", to: parent.family.inboxAddress };
    const raw = `From: ${parent.email}\r\nFrom: other@example.com\r\nSubject: Hello\r\n\r\nHello\r\n`;
    expect(await sendAndGetOutcome(parent, { envelope, raw })).toBe("unverified_sender");
  });

  test.each([
    ["example.com", "accepted"],
    ["example.net", "unverified_sender"],
  ])("an automatic forward from a mailbox at %s is judged by its envelope: %s", async (domain, expected) => {
    const parent = await server.createFamily({ email: `dana@${domain}` });
    const envelope = { from: `dana+caf_=family=inbox.test@${domain}`, to: parent.family.inboxAddress };
    expect(await sendAndGetOutcome(parent, { envelope, from: "office@school.example" })).toBe(expected);
  });

  test("a DNS failure gets a 451, so that the provider sends the message again", async () => {
    const parent = await server.createFamily({ email: "dana@timeout.example" });
    await expect(sendEmail(server, parent)).rejects.toMatchObject({ responseCode: 451 });
    expect(await parent.list("/inbox")).toEqual([]);
  });
});

describe("further addresses", () => {
  const email = "work@example.com";

  async function addSender(client) {
    await client.post("/inbox-senders/code", { email });
    return client.post("/inbox-senders", { email, code: server.getEmailedCode(email) });
  }

  test("an address is accepted once its code is entered", async () => {
    const parent = await server.createFamily();
    await addSender(parent);
    expect(await sendAndGetOutcome(parent, { from: email })).toBe("accepted");
  });

  test("a wrong code adds nothing, and does not sign the caller out", async () => {
    const parent = await server.createFamily();
    await parent.post("/inbox-senders/code", { email });
    expect((await parent.send("POST", "/inbox-senders", { email, code: "1" })).status).toBe(400);
    expect(await parent.list("/inbox-senders")).toEqual([]);
  });

  test("the code does not sign anyone in", async () => {
    const parent = await server.createFamily();
    await parent.post("/inbox-senders/code", { email });
    const verification = { email, code: server.getEmailedCode(email) };
    expect((await server.anonymous.send("POST", "/auth/code/verify", verification)).status).toBe(401);
  });

  test("a removed address is rejected again", async () => {
    const parent = await server.createFamily();
    await parent.delete(`/inbox-senders/${(await addSender(parent)).id}`);
    expect(await sendAndGetOutcome(parent, { from: email })).toBe("unknown_sender");
  });

  test("an address is removed with its member", async () => {
    const parent = await server.createFamily();
    const adult = await server.joinFamily(parent, "adult", "Alex");
    await addSender(adult);
    await parent.delete(`/members/${adult.member.id}`);
    expect(await parent.list("/inbox-senders")).toEqual([]);
  });
});
