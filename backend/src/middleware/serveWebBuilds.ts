import compression from "compression";
import express, { Router, type Response } from "express";

/** The directories of the two exported browser builds. */
export interface WebRoots {
  phone: string;
  dashboard: string;
}

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\./;

function setCacheHeader(response: Response, filePath: string): void {
  response.setHeader(
    "Cache-Control",
    CONTENT_HASH_PATTERN.test(filePath) ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

export function serveWebBuilds(webRoots: WebRoots): Router {
  return Router()
    .use(compression())
    .use("/dashboard", express.static(webRoots.dashboard, { setHeaders: setCacheHeader }))
    .use(express.static(webRoots.phone, { setHeaders: setCacheHeader }));
}
