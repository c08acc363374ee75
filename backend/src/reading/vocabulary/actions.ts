import { createWordSet, pattern, toAlternation } from "../text";

// Verbs that start a to-do. Many are nouns too, and a tagger reads "sign form" or "feed cat" as two nouns.
const ERRAND_VERBS = `
  apply, book, bring, buy, call, collect, complete, confirm, donate, email, enrol, enroll, file, fill, finish,
  mail, order, pack, pay, pre-order, preorder, print, purchase, register, renew, return, send, sign, submit, transfer,
  update, upload, venmo, vote, zelle`;
const CHORE_VERBS = `
  arrange, bake, brush, cancel, change, charge, check, clean, clear, cut, declutter, defrost, deposit, do, drop off,
  dust, empty, feed, find, fix, fold, get, give, grab, hang, hoover, install, iron, load, look into, make, mop, move,
  mow, organi[sz]e, paint, phone, pick up, plan, post, practi[cs]e(?= \\w), prep, prepare, put away, put out, rake,
  read, refill, repair, replace, reply, research, ring, rsvp, scrub, sets? the, shovel, sort, study, sweep, take,
  text, tidy, trim, turn in, unload, unpack, vacuum, walk, wash, water, weed, wipe, wrap, write`;

/** Phrases whose first word is a noun, although it is on a list of verbs. */
const NOUN_PHRASE = toAlternation(`
  book report, call with, check (?:up|in), phone call, walk (?:with|in|at),
  water (?:polo|park), \\w+ (?:sale|class|club|fair|night|day|lessons?|group|session|a thon)`);

/** Matches a verb that starts a spoken or listed to-do. */
export const TASK_VERB = pattern`(?!${NOUN_PHRASE}\b)${toAlternation(ERRAND_VERBS, CHORE_VERBS)}`;
export const STARTS_WITH_TASK_VERB = pattern`^${TASK_VERB}\b`;

/** Verbs with which a letter asks its reader to do something. */
export const ACTION_VERBS = createWordSet(
  ERRAND_VERBS,
  "add, drop, hand, label, pick, provide, reserve, schedule, turn, verify, volunteer",
);
