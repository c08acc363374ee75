// A cue is a phrase that says which kind of record a clause asks for. It is removed before the title is read.
export * from "./eventCues";
export * from "./mealCues";
export * from "./noteCues";
export * from "./reminderCues";
export * from "./sharedPhrases";
export * from "./shoppingCues";
export * from "./taskCues";
