import { once } from "node:events";
import express from "express";
import multer from "multer";

/** Serves POST /v1/images/edits on loopback. It records each request, and answers with the current `respond`. */
export async function startStandInImageServer(respond) {
  const standIn = { requests: [], respond };
  const listener = express()
    .post("/v1/images/edits", multer().single("image"), ({ headers, body, file }, response) => {
      standIn.requests.push({ authorization: headers.authorization, fields: body, file });
      standIn.respond(response);
    })
    .listen(0, "127.0.0.1");
  await once(listener, "listening");

  return Object.assign(standIn, {
    url: `http://127.0.0.1:${listener.address().port}/v1`,
    stop: () => listener.close().closeAllConnections(),
  });
}

export function respondWithImage(imageBytes) {
  return (response) => response.json({ created: 0, data: [{ b64_json: imageBytes.toString("base64") }] });
}
