export * from "./memberMentions";
