import { hyphenateLongWords } from "../src/screens/meals/mealLabels";

test.each([
  ["Bean quesadillas", "Bean quesa\u00ADdillas"],
  ["Cauliflower soup", "Cauli\u00ADflower soup"],
  ["Chicken casserole", "Chicken casserole"],
])("only a long word of %j gets a soft hyphen", (title, expectedTitle) => {
  expect(hyphenateLongWords(title)).toBe(expectedTitle);
});
