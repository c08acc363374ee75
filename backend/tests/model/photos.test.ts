import sharp from "sharp";
import { buildImageForm, drawPage, FLYER_TEXTS } from "../../../dev/pageImages";
import { createStatusResponder } from "./support/modelServer";
import { setUpModel } from "./support/setUpModel";

const FAIR_ITEM = {
  kind: "event",
  quote: "Spring Book Fair Thursday, March 25, 5 to 7:30 pm",
  title: "Oakwood book fair",
  when: "Thursday, March 25, 5 to 7:30 pm",
  people: [],
  location: "School library",
};
const FAIR_PAYLOAD = {
  title: "Oakwood book fair",
  start: "2027-03-25T22:00:00.000Z",
  end: "2027-03-26T00:30:00.000Z",
};
const RECIPE_ITEM = {
  kind: "recipe",
  title: "Omelette",
  servings: 2,
  ingredients: ["4 eggs"],
  steps: ["Fry."],
};
const rejectImage = createStatusResponder(500, "image input is not supported");

const fixture = setUpModel();

async function capturePhoto(intent, texts = FLYER_TEXTS, degrees = 0) {
  const form = buildImageForm(await drawPage(texts, degrees), { intent });
  return (await fixture.parent.post("/ai/photo", form)).drafts;
}

const listUserContents = () => fixture.model.requests.map(({ body }) => body.messages[1].content);

test("the picture is sent as an upright JPEG", async () => {
  await capturePhoto("event", FLYER_TEXTS, 90);
  const [[imagePart]] = listUserContents();
  const imageBytes = Buffer.from(imagePart.image_url.url.replace("data:image/jpeg;base64,", ""), "base64");
  expect(await sharp(imageBytes).metadata()).toMatchObject({ format: "jpeg", width: 900, height: 700 });
});

test("the model's item becomes a draft that marks the line it quotes", async () => {
  fixture.model.queueReply({ items: [{ ...FAIR_ITEM, quote: FAIR_ITEM.when }] });
  expect(await capturePhoto("event")).toMatchObject([
    { payload: FAIR_PAYLOAD, warnings: [], sourceBoxes: [{ y: expect.closeTo(0.43, 1) }] },
  ]);
});

test("a time that OCR did not see is flagged", async () => {
  fixture.model.queueReply({ items: [{ ...FAIR_ITEM, when: "March 25 at 6 pm" }] });
  expect(await capturePhoto("event")).toMatchObject([{ warnings: [{ field: "start" }] }]);
});

test("after a 500 on the picture, the OCR text is sent in its place", async () => {
  fixture.model.queueResponder(rejectImage);
  fixture.model.queueReply({ items: [FAIR_ITEM] });
  expect(await capturePhoto("event")).toMatchObject([{ payload: FAIR_PAYLOAD }]);
  expect(listUserContents()[1]).toEqual(expect.stringContaining("Spring Book Fair"));
});

test("if the OCR text fails too, nothing is retried and the built-in result stands", async () => {
  fixture.model.queueResponder(rejectImage);
  fixture.model.queueResponder(createStatusResponder(500));
  expect(await capturePhoto("event")).toMatchObject([
    { payload: { title: "Spring Book Fair" } },
    { kind: "task" },
  ]);
  expect(fixture.model.requests).toHaveLength(2);
});

test("an event with no date does not replace the built-in result", async () => {
  fixture.model.queueReply({ items: [{ ...FAIR_ITEM, when: "" }] });
  expect((await capturePhoto("event"))[0].payload.title).toBe("Spring Book Fair");
});

test.each([
  ["the model says it invented", true, FLYER_TEXTS],
  ["comes from a picture with no text", false, []],
])("a recipe that %s is marked as a suggestion", async (_name, isInvented, texts) => {
  fixture.model.queueReply({ items: [{ ...RECIPE_ITEM, isInvented }] });
  expect(await capturePhoto("recipe", texts)).toMatchObject([
    {
      payload: { origin: "ai", ingredients: [{ qty: 4 }] },
      warnings: [{ message: expect.stringContaining("suggestion") }],
    },
  ]);
});
