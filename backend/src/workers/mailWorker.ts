import { worker } from "workerpool";
import { readEmail } from "../reading/mail/readEmail";
import { extractPlainText, unpackEmail } from "../reading/mail/unpackEmail";

worker({ unpackEmail, readEmail, extractPlainText });
