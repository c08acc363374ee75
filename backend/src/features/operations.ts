import { repeatRestoredErasures } from "../services/account/restoredErasures";
import { detectSecretChange } from "../services/operations/secretChange";
import type { Feature } from "./feature";

export const operationsFeature: Feature = {
  prepare(context) {
    repeatRestoredErasures(context);
    detectSecretChange(context);
  },
};
