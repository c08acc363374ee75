// The word lists that the speech, prose and page readers share.
export * from "./actions";
export * from "./dictionary";
export * from "./events";
export * from "./functionWords";
export * from "./letters";
export * from "./places";
export * from "./products";
export * from "./quantities";
