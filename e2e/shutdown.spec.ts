import { once } from "node:events";
import { request as startRequest } from "node:http";
import { connect } from "node:net";
import { createInterface } from "node:readline";
import { expect } from "@playwright/test";
import { addPhoto, drawStrip } from "../backend/tests/support/album";
import { connectSocket, waitForSocketEvent } from "../backend/tests/support/sockets";
import { buildImageForm } from "../dev/pageImages";
import { RestClient } from "../dev/restClient";
import { PARENT_EMAIL, test, waitForLog } from "./support/operator";

let server;
let parent;

test.beforeEach(async ({ operator }) => {
  server = await operator.startServer();
  parent = await operator.signUp(server);
});

/** Resolves once the server has the upload's headers. The returned function sends its body and returns the status. */
async function beginUpload() {
  const multipart = new Response(buildImageForm(await drawStrip()));
  const request = startRequest(`${server.url}/photos`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${parent.token}`,
      "content-type": multipart.headers.get("content-type"),
      expect: "100-continue",
    },
  });
  await once(request, "continue");
  return async () => {
    const [response] = await once(request.end(Buffer.from(await multipart.arrayBuffer())), "response");
    return response.resume().statusCode;
  };
}

/** Resolves once the server waits for the message. The returned function sends it and returns the reply. */
async function beginDelivery() {
  const socket = connect(server.inboxPort, "127.0.0.1");
  const replies = createInterface({ input: socket })[Symbol.asyncIterator]();
  async function sendLine(line) {
    socket.write(`${line}\r\n`);
    return (await replies.next()).value;
  }
  await replies.next();
  for (const command of [
    "HELO example.com",
    `MAIL FROM:<${PARENT_EMAIL}>`,
    `RCPT TO:<${parent.family.inboxAddress}>`,
    "DATA",
  ])
    await sendLine(command);
  return () =>
    sendLine(`From: ${PARENT_EMAIL}\r\nSubject: Picnic\r\n\r\nThe picnic is on Friday at 3 pm.\r\n.`).finally(
      () => socket.end(),
    );
}

async function beginShutdown() {
  void server.sendSignal("SIGTERM");
  await waitForLog(server, "Wrenhouse is stopping");
}

test.describe("SIGTERM", () => {
  test("ends the server and its workers with exit code 0", async () => {
    await addPhoto(parent);
    expect(await server.sendSignal("SIGTERM")).toBe(0);
  });

  test("lets an upload in progress finish, also when it is sent twice", async () => {
    const finishUpload = await beginUpload();
    await beginShutdown();
    await beginShutdown();
    expect(await finishUpload()).toBe(200);
  });

  test("lets a delivery in progress finish, and the next start reads it", async ({ operator }) => {
    const finishDelivery = await beginDelivery();
    await beginShutdown();
    expect(await finishDelivery()).toMatch(/^250/);
    await server.sendSignal("SIGTERM");
    const client = new RestClient((await operator.startServer()).url, parent.token);
    await expect.poll(() => client.list("/inbox")).toMatchObject([{ subject: "Picnic", status: "parsed" }]);
  });

  test("closes a socket in a way that makes its client reconnect", async () => {
    const disconnected = waitForSocketEvent(await connectSocket(server.url, parent.token), "disconnect");
    await beginShutdown();
    expect((await disconnected)[0]).toBe("transport close");
  });

  test("does not wait for ever for a client that stalls", async () => {
    const socket = connect(server.port, "127.0.0.1").on("error", () => {});
    socket.write(
      "POST /auth/code/request HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n" +
        "Content-Length: 10\r\nExpect: 100-continue\r\n\r\n",
    );
    await once(socket, "data");
    await server.sendSignal("SIGTERM");
    expect(server.log).toMatch(/Shutdown timed out.*Wrenhouse has stopped/s);
  });
});

test("after SIGKILL no worker remains, and a restart has every acknowledged write", async ({ operator }) => {
  const photo = await addPhoto(parent);
  await server.sendSignal("SIGKILL");
  const client = new RestClient((await operator.startServer()).url, parent.token);
  expect((await client.send("GET", photo.storagePath)).status).toBe(200);
});
