import { createWordSet, hasWord } from "../text";
import { isEventNoun } from "./events";

export const STREET_TYPES = `
  ave, avenue, blvd, boulevard, court, crescent, ct, drive, highway, hwy, lane, ln, parkway, pkwy, rd, road, st,
  street, terrace, way`;

export const STORES = `
  aldi, costco, grocery store, kroger, lidl, market, safeway, shop, shops, store, supermarket, target, tesco,
  trader joe's, walmart`;

export const PLACE_NOUNS = createWordSet(
  `academy, airport, aquarium, arena, auditorium, beach, building, cafe, cafeteria, campground, campus,
  center, centre, chapel, church, cinema, classroom, clinic, clubhouse, college, commons, complex,
  county, courthouse, courtyard, diamond, dojo, dr, elementary, fairground, farm, field, fieldhouse, gallery, garden,
  ground, gym, gymnasium, hall, high, hospital, hotel, house, hs, inn, lab, lake, lawn, library, lobby,
  lodge, lot, mosque, museum, office, orchard, park, pavilion, pitch, place, planetarium, playground, plaza,
  pool, restaurant, rink, room, route, school, shelter, stadium, station, studio, suite, synagogue, temple,
  theater, theatre, track, trailhead, university, ymca, zoo, zoom`,
  STREET_TYPES,
);

/** The last noun of the folded `words` decides: "Concert Hall" is a place, and "School Fair" is not. */
export function hasPlaceHead(words: string[]): boolean {
  const placeIndex = words.findLastIndex((word) => hasWord(PLACE_NOUNS, word));
  return placeIndex >= 0 && !words.slice(placeIndex + 1).some(isEventNoun);
}
