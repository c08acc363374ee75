import pino, { type DestinationStream, type Logger } from "pino";

type LoggedError = Partial<NodeJS.ErrnoException> & { responseCode?: number };

/** Omits the message and all other properties, because parsers and SMTP servers quote their input there. */
function serializeError(error: unknown): object {
  const { name, code, syscall, responseCode, cause, message = "", stack = "" } = Object(error) as LoggedError;
  return {
    name,
    code,
    syscall,
    responseCode,
    frames: stack.replace(message, "").match(/(?<=^ {4}at ).+/gm),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Log an error as `{ err }`, never by its message or stack. */
export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
