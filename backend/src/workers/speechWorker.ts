import { worker } from "workerpool";
import { extractSearchTerms } from "../reading/speech/questions/searchTerms";
import { readUtterance } from "../reading/speech/readUtterance";
import { warmUpReader } from "../reading/speech/warmUpReader";

worker({ readUtterance, extractSearchTerms, warmUp: warmUpReader });
