import { createWordSet, splitWords } from "../text";

/** Nouns that name an event, but say too little to be a title by themselves. */
export const GENERIC_EVENT_NOUNS = createWordSet(`
  activity, appointment, appt, birthday, booking, camp, celebration, ceremony, class, clinic, club, course,
  day, evening, event, exam, fair, fixture, game, lesson, match, meet, meeting, night, party, performance,
  practice, program, programme, race, rehearsal, reservation, sale, service, session, shift, show, slot,
  table, test, tour, training, trip, visit, webinar, week, workshop`);

export const EVENT_NOUNS: ReadonlySet<string> = new Set([
  ...GENERIC_EVENT_NOUNS,
  ...createWordSet(`
    anniversary, assembly, assessment, auction, audition, ballet, banquet, baptism, barbecue, bash, bbq, bee,
    bingo, booth, break, breakfast, brunch, campout, carnival, championship, check-up, checkup, choir,
    christening, clean-up, cleaning, cleanup, closure, competition, concert, conference, consult,
    consultation, contest, cookout, dance, debate, delivery, dentist, derby, dinner, disco, dismissal,
    evaluation, exhibit, exhibition, expo, feast, fest, festival, fete, fitting, flight, follow-up,
    fundraiser, funeral, gala, gathering, get-together, graduation, grooming, gymnastics, haircut, half-term,
    hike, holiday, hunt, inspection, installation, interview, invitational, jamboree, karate, kickoff, lunch,
    luncheon, marathon, mass, mitzvah, movie, musical, orientation, outing, pageant, parade, photo, physical,
    picnic, picture, playdate, playoff, potluck, presentation, prom, quiz, rally, reception, recital, release,
    repair, retreat, reunion, screening, scrimmage, seminar, showcase, shower, sleepover, social, storytime,
    surgery, testing, therapy, tournament, tryout, tune-up, tutoring, vacation, vaccination, wedding, b-day,
    babysitting, bday, bonfire, camping, communion, excursion, lock-in, matinee, meetup, nativity, shoot,
    try-out, badminton, baseball, basketball, bowling, cheerleading, climbing, cricket, football, golf,
    hockey, judo, lacrosse, netball, rugby, skating, skiing, sledding, soccer, softball, swim, swimming,
    t-ball, taekwondo, tennis, volleyball, wrestling, yoga`),
]);

export const PLACE_NOUNS = createWordSet(`
  academy, airport, aquarium, arena, auditorium, beach, building, cafe, cafeteria, campground, campus, center,
  centre, chapel, church, classroom, clinic, clubhouse, college, commons, complex, court, courtyard, diamond,
  dojo, elementary, farm, field, fieldhouse, gallery, garden, ground, gym, gymnasium, hall, high, hospital,
  hotel, house, hs, inn, lab, lake, lawn, library, lobby, lodge, lot, mosque, museum, office, orchard, park,
  pavilion, pitch, place, planetarium, playground, plaza, pool, restaurant, rink, room, school, shelter,
  stadium, station, studio, suite, synagogue, temple, theater, theatre, track, trailhead, university, ymca,
  zoo, zoom, ave, avenue, blvd, boulevard, ct, dr, drive, highway, hwy, lane, ln, parkway, rd, road, route,
  st, street, way`);

/** Verbs that put their subject on a date. */
export const SCHEDULING_VERBS = createWordSet(`
  is, are, be, begin, begins, start, starts, run, runs, meets, held, hosted, happen, happens, happening, take,
  takes, kick, kicks, off, up, opens, resume, resumes, returns, moves, falls, scheduled, planned, booked,
  confirmed, set, coming, departs, leaves`);

/** Verbs that ask the reader to do something. */
export const ACTION_VERBS = createWordSet(`
  add, apply, book, bring, buy, call, collect, complete, confirm, donate, drop, email, enroll, enrol, file,
  fill, finish, hand, label, mail, order, pack, pay, pick, pre-order, preorder, print, provide, purchase,
  register, renew, reserve, return, schedule, send, sign, submit, transfer, turn, update, upload, venmo,
  verify, volunteer, vote, zelle`);

export const PAPERWORK_NOUNS = createWordSet("form, log, packet, sheet, slip, waiver");

export const PAYMENT_NOUNS = createWordSet(`
  amount, balance, bill, cost, deposit, dues, fee, installment, instalment, invoice, minimum, money, payment,
  premium, rent, tax, total, tuition`);

/** Words of subjects and headings that describe the message rather than what it is about. */
export const MESSAGE_WORDS = createWordSet(`
  a, about, action, ahead, alert, all, an, announcement, are, at, available, been, booked, calendar, canceled,
  cancellation, cancelled, change, changed, coming, confirm, confirmation, confirmed, courtesy, date, detail,
  don't, due, enrolled, enrollment, event, few, for, forget, friendly, from, fyi, glance, has, heads,
  important, info, information, invitation, invite, invited, is, it's, join, key, looking, mark, message,
  month, moved, needed, new, news, newsletter, next, note, notice, notification, now, of, on, our, please,
  postponed, question, quick, ready, receipt, registered, registration, remember, reminder, required,
  rescheduled, rsvp, save, schedule, scheduled, set, sign, signed, signup, soon, tba, tbd, thank, the, thing,
  this, to, up, upcoming, update, updated, urgent, us, we're, weekly, welcome, what's, you, you're,
  your`);

/** Also matches the plural of an entry. */
export function hasWord(words: ReadonlySet<string>, word: string): boolean {
  return words.has(word) || words.has(word.replace(/s$/, "")) || words.has(word.replace(/es$/, ""));
}

export function containsWord(text: string, words: ReadonlySet<string>): boolean {
  return splitWords(text).some(({ folded }) => hasWord(words, folded));
}

export function isSpecificEventNoun(word: string): boolean {
  return hasWord(EVENT_NOUNS, word) && !hasWord(GENERIC_EVENT_NOUNS, word);
}
