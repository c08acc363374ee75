import { createWordSet } from "../../text";

/** Words that shape a question without saying which record it is about. */
export const UNSEARCHED_WORDS = createWordSet(`
  a, about, after, again, agenda, ahead, all, already, am, an, and, any, anybody, anyone, anything, anyway,
  anywhere, are, around, as, at, available, be, been, before, begin, begins, between, booked, both, busy, by,
  calendar, calender, called, can, can't, cannot, check, children, chore, chores, clear, coming, confirm,
  could, current, currently, date, day, days, details, diary, did, didn't, do, does, doesn't, doing, don't,
  done, dos, due, early, earned, else, end, ends, event, events, ever, everybody, everyone, everything,
  exactly, family, far, find, finish, finished, finishes, first, for, forget, forgot, free, from, get, gets,
  give, go, goes, going, got, had, happen, happening, happens, has, hasn't, have, haven't, having, he,
  hear, her, him, his, how, i, if, in, info, information, into, is, isn't, it, item, items, its, job, jobs,
  just, keep, kept, kid, kid's, kids, kind, know, last, late, later, left, let, like, lined, list, lists,
  located, location, long, look, looking, looks, many, me, mine, much, must, my, need, needed, needs, next,
  not, note, notes, now, of, off, often, on, one, ones, open, or, our, out, outstanding, over, overdue,
  pending, people, plan, planned, plans, plate, please, point, points, pull, put, read, remaining, remember,
  remind, reminder, reminders, rest, right, run, rundown, said, saved, say, schedule, scheduled, search, see,
  set, she, should, show, so, some, something, soon, stars, start, starts, still, stuff, supposed, task,
  tasks, tell, that, the, their, them, there, these, they, thing, things, this, those, through, time, to,
  todo, todos, turn, type, up, upcoming, us, use, venue, want, was, we, were, what, when, where, whether,
  which, who, whole, whose, why, will, with, wonder, worth, would, yet, you, your`);

/** Nouns that fit almost any event, so that a title need not contain them. */
export const GENERIC_EVENT_WORDS = "appointment, appt, visit, session, activity, commitment, engagement";

/** In each group, every word finds the others. */
export const SYNONYM_GROUPS = [
  "code, passcode, pin, combination, combo, keypad, password, login",
  "wifi, internet, wireless, network, router",
  "doctor, dr, pediatrician, paediatrician, physician, gp",
  "dentist, dental, teeth",
  "vet, veterinarian",
  "orthodontist, ortho, braces",
  "optometrist, optician, eye",
  "physiotherapy, physio, therapy",
  "babysitter, sitter, nanny, babysit, childminder",
  "teacher, teach, classroom",
  "room, classroom",
  "allergic, allergy, intolerant, reaction",
  "medicine, medication, meds, drug, prescription, antibiotic",
  "spare, extra, backup, hidden",
  "car, auto, vehicle, van",
  "shoe, sneaker, trainer, boot, cleat",
  "trash, garbage, rubbish, bin",
  "grandma, grandmother, granny, gran, nana",
  "grandpa, grandfather, grandad",
  "mom, mum, mother",
  "dad, father",
  "bike, bicycle",
  "size, big",
  "flight, fly, flies, plane",
  "game, match",
  "soccer, football",
  "lesson, class, practice",
  "haircut, hair, hairdresser, barber, salon",
  "conference, meeting",
  "vacation, holiday, trip",
];

/** A question's word, and the words of a note that answer it without being its synonyms. */
export const RELATED_WORDS: Record<string, string> = {
  "medicine, medication, meds, drug, antibiotic, food, eat, avoid": "allergic, allergy, intolerant",
  class: "teacher",
  trip: "flight",
  "house, home, door": "key, wifi, alarm",
  "guest, visitor": "wifi",
  "foot, feet": "shoe",
};

const PHONE_NUMBER = /\d(?:[ ().-]{0,2}\d){6}/;

/** Properties that a note gives by their form: "555-0142" is a number although the note never says so. */
export const PROPERTY_FORMS: Record<string, RegExp> = {
  number: /\d{3}|\d+-\d+/,
  "phone, telephone, cell, mobile, contact, reach, call": PHONE_NUMBER,
  "code, pin, combination, combo": new RegExp(
    String.raw`^(?!.*${PHONE_NUMBER.source}).*(?:\d{3}|\d-\d)`,
    "s",
  ),
  "cost, charge, rate, price, pay, fee, hourly": /[$£€]|\b(?:dollars|pounds|euros|bucks)\b/i,
  name: /\p{L}/u,
};
