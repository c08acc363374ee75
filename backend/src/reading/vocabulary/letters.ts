import { createWordSet, pattern, toAlternation } from "../text";

/** Verbs that put their subject on a date. */
export const SCHEDULING_VERBS = createWordSet(`
  is, are, be, begin, begins, start, starts, run, runs, meets, held, hosted, happen, happens, happening, take,
  takes, kick, kicks, off, up, opens, resume, resumes, returns, moves, falls, scheduled, planned, booked,
  confirmed, set, coming, departs, leaves`);

export const DEMAND_VERBS = createWordSet("need, needs, want, wants, require, requires");

export const PAPERWORK_NOUNS = createWordSet("form, log, packet, sheet, slip, waiver");

export const PAYMENT_NOUNS = createWordSet(`
  amount, balance, bill, cost, deposit, dues, fee, installment, instalment, invoice, minimum, money, payment,
  premium, rent, tax, total, tuition`);

export const RENEWABLE_NOUNS = createWordSet(`
  card, certificate, coverage, insurance, lease, licence, license, membership, pass, passport, permit, plan,
  policy, prescription, registration, renewal, subscription, warranty`);

export const BILL_NOUN = /\b(?:e?bill|invoice|statement)\b(?!')/i;

/** Words of subjects and headings that describe the message rather than what it is about. */
export const MESSAGE_WORDS = createWordSet(`
  a, about, action, ahead, alert, all, an, announcement, are, at, attached, available, been, before, booked,
  calendar, canceled, cancellation, cancelled, change, changed, coming, confirm, confirmation, confirmed,
  couple, courtesy, date, detail, don't, due, enrolled, enrollment, event, favor, few, flyer, for, forget, friendly, from,
  fyi, glance, happening, has, heads, hello, here, hey, hi, important, info, information, invitation, invite, invited, is,
  it's, join, key, logistics, looking, mark, message, month, moved, needed, new, news, newsletter, next,
  note, notice, notification, now, of, on, oops, our, plans, please, postponed, question, quick, ready, receipt,
  registered, registration, remember, reminder, required, rescheduled, rsvp, save, schedule, scheduled,
  scheduling, see, set, sign, signed, signup, soon, sorry, stuff, tba, tbd, thank, the, thing, this, to, up, upcoming,
  update, updated, urgent, us, we, we're, weekly, welcome, what's, you, you're, your`);

const RECORD_DATE_KIND = toAlternation(`
  order, statement, invoice, bill, billing, issue, purchase, transaction, birth, rain, notice, read, original,
  previous, old`);
const RECORD_DATE = toAlternation(`
  ${RECORD_DATE_KIND} date, (?:original|previous|old) time:, date of birth, dob,
  (?:billing|service|statement|policy|coverage) (?:period|cycle|term), last (?:updated|payment|visit), issued,
  printed, dated, posted on, as of, week of, volume \\d+, issue \\d+, estimated delivery, has shipped,
  (?:to|will) ship, ^arriving, effective, meter read\\w*, next (?:bill|statement)`);
/** Marks a date that records something, such as "Invoice date", and plans nothing. */
export const RECORD_DATE_CUE = pattern`\b${RECORD_DATE}(?!\w)`;
