import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "../config/settings";

export function createSecurityHeaders(settings: Settings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The browser build compresses and shows photos through blob: and data: URLs.
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith("https:") ? [] : null,
      },
    },
    // An opener policy would cut the OAuth popup off from the window that waits for it.
    crossOriginOpenerPolicy: false,
  });
}
