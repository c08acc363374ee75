import { worker } from "workerpool";
import { readEmail } from "../reading/mail/readEmail";
import { extractPlainText, unpackEmail } from "../reading/mail/unpackEmail";
import { warmUpReader } from "../reading/speech/warmUpReader";

worker({ unpackEmail, readEmail, extractPlainText, warmUp: warmUpReader });
