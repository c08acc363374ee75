import { pattern, toAlternation } from "../../text";

/** Nouns that name something on a calendar. */
export const EVENT_NOUN = pattern`\b${toAlternation(`appointment, appt, meeting, conference, interview, class, lesson,
  (?<!^)practice, training, rehearsal, recital, concert, show, game, match, tournament, meet, race, tryout, party,
  birthday, anniversary, wedding, funeral, shower, graduation, ceremony, playdate, play date, sleepover, camp, camping,
  trip, vacation, holiday, flight, visit, visiting, checkup, check up, exam, dentist, doctor, orthodontist,
  pediatrician, vet, therapy, physio, surgery, haircut, massage, church, mass, club, scouts, fair, festival, parade,
  picnic, barbecue, bbq, potluck, brunch, reservation, date night, movie, soccer, football, basketball, baseball,
  softball, hockey, tennis, golf, rugby, cricket, netball, volleyball, lacrosse, swim, swimming, karate, judo,
  taekwondo, ballet, dance, gymnastics, yoga, pilates, gym, piano, violin, guitar, choir, band, chess, tutoring,
  no school, dismissal, open house, workshop, fundraiser, sale, session`)}(?:e?s)?\b`;

/** With these, a bare hour from 7 to 11 is in the evening. */
export const EVENING_ACTIVITY = pattern`\b${toAlternation(`dinner, supper, night, drinks, cocktails, happy hour, pub,
  bedtime, to bed, sleepover, fireworks, poker, trivia`)}\b`;

/** With these, a bare 7 or 8 is in the evening, while 9 to 11 stay in the morning. */
export const USUALLY_EVENING_ACTIVITY = pattern`\b${toAlternation(`party, concert, movies?, cinema, theater, theatre,
  show, musical, recital, book club, babysitter, sitter, pta, gala, banquet, reservation, bowling, choir, rehearsal,
  scouts?, bath, date, quiz`)}\b`;

/** With these, a meal is an event and not a dish: "team lunch". */
export const SOCIAL_MEAL_WORD = toAlternation(`with, at, out, over, coming, meet, meeting, reservations?,
  party, date, team, work, family, birthday, anniversary, club, duty, money, church, school, business, awards,
  rehearsal, hosting, going, joining, here, home, table, christmas, thanksgiving, easter`);

/** Verbs that start a to-do. Many are nouns too, and a tagger reads "sign form" or "feed cat" as two nouns. */
export const TASK_VERB =
  toAlternation(`apply, arrange, bake, book(?! club| fair| group| report), bring, brush, buy,
  call(?! with), cancel, change, charge, check(?! up| in\\b), clean, clear, collect, complete, confirm, cut, declutter,
  defrost, deposit, do, donate, drop off, dust, email, empty, feed, file, fill, find, finish, fix, fold, get, give,
  grab, hang, hoover, install, iron, load, look into, mail, make, mop, move, mow, order, organi[sz]e, pack, paint,
  pay, phone(?! call), pick up, plan, post, practi[cs]e(?= \\w), prep, prepare, print, put away, put out, rake, read,
  refill, register, renew, repair, replace, reply, research, return, ring, rsvp, scrub, send, sets? the, shovel, sign,
  sort, study(?! group), submit, sweep, take, text, tidy, trim, turn in, unload, unpack, update, vacuum,
  walk(?! with| in| at), wash, water(?! polo| park), weed, wipe, wrap, write`);

/** Nouns whose value is worth remembering, as in "the gate code is 1234". */
export const FACT_NOUN =
  toAlternation(`code, passcode, password, pin, combination, combo, number, size, address,
  username, login, plate, blood type, teacher, pediatrician, dose, dosage, name, confirmation, email, id, model`);
