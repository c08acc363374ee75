import { createRecordSearch } from "../src";

const NOTES = [{ text: "WiFi password is heron-58" }, { text: "Zoë's shoe size is 4.5" }];
const searchNotes = createRecordSearch((note) => [note.text]);

test.each([
  ["  wi-fi  PASS", NOTES[0]],
  ["zoes", NOTES[1]],
  ["size, shoe?", NOTES[1]],
])("%j finds its note", (query, expectedNote) => {
  expect(searchNotes(NOTES, query)).toEqual([expectedNote]);
});

test("every word must match", () => {
  expect(searchNotes(NOTES, "shoe password")).toEqual([]);
});
