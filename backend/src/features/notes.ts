import { noteEndpoints } from "../routes/notes";
import { noteRules } from "../services/notes/noteRules";
import type { Feature } from "./feature";

export const notesFeature: Feature = { collections: [noteRules], routes: noteEndpoints };
