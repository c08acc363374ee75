import { containsWord, createWordSet, hasWord, pattern, toAlternation } from "../text";

/** These name an event, but say too little to be a title by themselves. */
const GENERIC_OCCASIONS = `
  appointment, appt, birthday, camp, celebration, ceremony, class, club, exam, fair, game, lesson, match, meet,
  meeting, party, performance, practice, race, rehearsal, reservation, sale, session, show, tour, training, trip,
  visit, webinar, workshop`;

const SPECIFIC_OCCASIONS = `
  anniversary, assembly, assessment, auction, audition, b-day, banquet, baptism, barbecue, bbq, bday, bingo, bonfire,
  brunch, camping, campout, carnival, championship, check-up, checkup, christening, communion, competition, concert,
  conference, consultation, contest, cookout, dentist, derby, disco, dismissal, evaluation, excursion, exhibition,
  expo, festival, fete, flight, fundraiser, funeral, gala, get-together, graduation, haircut, half-term, hike,
  holiday, inspection, interview, invitational, jamboree, lock-in, luncheon, marathon, mass, massage, matinee,
  meetup, mitzvah, movie, musical, nativity, orientation, orthodontist, outing, pageant, parade, physio, picnic,
  playdate, playoff, potluck, prom, quiz, recital, retreat, reunion, screening, scrimmage, seminar, showcase, shower,
  sleepover, storytime, surgery, therapy, tournament, try-out, tryout, tutoring, vacation, wedding`;

const PASTIMES = `
  badminton, ballet, baseball, basketball, bowling, cheerleading, chess, choir, cricket, dance, football, golf,
  gymnastics, hockey, judo, karate, lacrosse, netball, pilates, rugby, skating, skiing, sledding, soccer, softball,
  swim, swimming, t-ball, taekwondo, tennis, volleyball, wrestling, yoga`;

// These two lists name an event in an announcement ("Picture Day", "dental cleaning"), and seldom in speech.
const GENERIC_ANNOUNCED_NOUNS = `
  activity, booking, clinic, course, day, evening, event, fixture, night, program, programme, service, shift, slot,
  table, test, week`;
const SPECIFIC_ANNOUNCED_NOUNS = `
  babysitting, bash, bee, booth, break, breakfast, clean-up, cleaning, cleanup, climbing, closure, consult, debate,
  delivery, dinner, exhibit, feast, fest, fitting, follow-up, gathering, grooming, hunt, installation, kickoff, lunch,
  photo, physical, picture, presentation, rally, reception, release, repair, shoot, social, testing, tune-up,
  vaccination`;

/** In speech, these stand for the event itself: "the vet on Friday". In an announcement they are its host or place. */
const SPOKEN_METONYMS =
  "band, church, doctor, guitar, gym, pediatrician, piano, scouts, vet, violin, visiting";
const OCCASION_PHRASES = "check up, date night, no school, open house, play date";

export const GENERIC_EVENT_NOUNS = createWordSet(GENERIC_OCCASIONS, GENERIC_ANNOUNCED_NOUNS);
const SPECIFIC_EVENT_NOUNS = createWordSet(SPECIFIC_OCCASIONS, PASTIMES, SPECIFIC_ANNOUNCED_NOUNS);
export const EVENT_NOUNS: ReadonlySet<string> = new Set([...GENERIC_EVENT_NOUNS, ...SPECIFIC_EVENT_NOUNS]);

/** Matches a noun that names an event in speech. "Practice" as the first word is a verb. */
export const SPOKEN_EVENT_NOUN = pattern`\b(?!^practice)
  ${toAlternation(GENERIC_OCCASIONS, SPECIFIC_OCCASIONS, PASTIMES, SPOKEN_METONYMS, OCCASION_PHRASES)}(?:e?s)?\b`;

/** `word` is folded. The suffix covers "walkathon" and "read-a-thon". */
export function isEventNoun(word: string): boolean {
  return hasWord(EVENT_NOUNS, word) || word.endsWith("thon");
}

export function isSpecificEventNoun(word: string): boolean {
  return hasWord(SPECIFIC_EVENT_NOUNS, word);
}

export function namesEvent(text: string): boolean {
  return containsWord(text, EVENT_NOUNS);
}

const EVENING_ACTIVITY = pattern`\b${toAlternation(`dinner, supper, night, drinks, cocktails, happy hour, pub,
  bedtime, to bed, sleepover, fireworks, poker, trivia`)}\b`;
const USUALLY_EVENING_ACTIVITY = pattern`\b${toAlternation(`party, concert, movies?, cinema, theater, theatre,
  show, musical, recital, book club, babysitter, sitter, pta, gala, banquet, reservation, bowling, choir, rehearsal,
  scouts?, bath, date, quiz`)}\b`;
/** From 9 to 11, an activity that is only usually in the evening stays in the morning. */
const LAST_USUAL_EVENING_HOUR = 8;

/** Whether `title` puts an `hour` with no am or pm in the evening: "dinner at 7". */
export function impliesEvening(title: string, hour: number): boolean {
  return (
    EVENING_ACTIVITY.test(title) || (USUALLY_EVENING_ACTIVITY.test(title) && hour <= LAST_USUAL_EVENING_HOUR)
  );
}

/** Words before a time that comes before an event's start, as in "doors open at 6". */
export const PRELIMINARY_TIME_CUE = pattern`\b${toAlternation(`
  arriv\\w+, doors, gates, check[- ]?in, warm-?ups?, call time, be there, set-?up, report, registration`)}\b`;
