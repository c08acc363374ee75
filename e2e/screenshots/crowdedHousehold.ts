import { addDays, combineDayAndTime, getDayOf, listDays, MEALS } from "@wrenhouse/domain";
import { connectCalendar } from "../../backend/tests/connections/support";
import { pairDashboard } from "../../backend/tests/support/dashboards";
import { TEST_NOW, TEST_TIME_ZONE } from "../../backend/tests/support/testServer";
import { buildImageForm } from "../../dev/pageImages";
import { drawScene } from "../../dev/pictures/scenes";

const TODAY = getDayOf(TEST_NOW, TEST_TIME_ZONE);
const PROFILES = [
  { displayName: "Maximiliana Featherstonehaugh-Parker", role: "child" },
  { displayName: "Bartholomew", role: "child" },
  { displayName: "Grandma Wilhelmina Featherstonehaugh", role: "adult" },
];
const LONG_LOCATION = "Oakwood Elementary School auditorium, 1200 North Cottonwood Boulevard";
const LONG_NOTE =
  "Park behind the gym and use the side door. Forms are at https://oakwood.example.org/families/conferences/spring-sign-up-and-questionnaire";

const getInstant = (dayOffset, hour) =>
  combineDayAndTime(addDays(TODAY, dayOffset), `${hour}:00`, TEST_TIME_ZONE);

async function seedSchedule(parent, memberIds) {
  await parent.post("/events", {
    title: "Parent-teacher conferences and the spring science fair planning committee",
    start: getInstant(0, 10),
    end: getInstant(0, 13),
    rrule: "FREQ=WEEKLY;BYDAY=MO,WE,FR",
    location: LONG_LOCATION,
    notes: LONG_NOTE,
    memberIds,
  });
  await parent.post("/reminders", {
    title: "Renew the passports before the appointment at the post office downtown",
    remindAt: getInstant(0, 20),
    repeat: "yearly",
    memberIds,
  });
  for (const dayOffset of [0, 1, 2]) {
    await parent.post("/events", { title: "Teacher appreciation week", start: addDays(TODAY, dayOffset) });
    for (const [index, memberId] of memberIds.entries()) {
      await parent.post("/events", {
        title: index % 2 === 0 ? "Orthodontist follow-up appointment" : "Gymnastics",
        start: getInstant(dayOffset, 12 + Math.floor(index / 2)),
        memberIds: [memberId],
      });
    }
  }
}

async function seedChores(parent, child, memberIds) {
  for (const assigneeId of memberIds) {
    await parent.post("/tasks", {
      title: "Sort the outgrown winter clothes and take them to the donation center",
      dueAt: getInstant(0, 17),
      points: 1000,
      repeat: "weekly",
      requiresApproval: true,
      assigneeId,
    });
  }
  await parent.post("/point-entries", { memberId: memberIds.at(-3), delta: 950, note: LONG_LOCATION });
  await parent.post("/rewards", {
    name: "A whole Saturday at the water park with two friends and lunch",
    cost: 100_000,
    stock: 12,
  });
  const [affordableReward] = await child.list("/rewards");
  await child.post("/redemptions", { rewardId: affordableReward.id });
}

async function seedMeals(parent) {
  const recipe = await parent.post("/recipes", {
    title: "Baked Mediterranean vegetables with caramelized onions and herbed couscous",
    servings: 12,
    sourceUrl: "https://recipes.example.org/baked-vegetables",
    ingredients: [
      { name: "fire-roasted diced tomatoes with green chilies and garlic", qty: 2.5, unit: "can" },
      { name: "Worcestershire sauce", qty: 1.5, unit: "tablespoon" },
    ],
    steps: [
      "Cut the vegetables into even pieces, toss them with the oil, and bake them for 40 minutes.",
      "Serve.",
    ],
  });
  for (const date of listDays(TODAY, 2)) {
    for (const meal of MEALS)
      await parent.post("/meal-slots", { date, meal, recipeId: recipe.id, note: null });
  }
  await parent.post("/shopping-items", {
    name: "apricots, the soft unsweetened kind from the bulk aisle",
    qty: 1.5,
    unit: "pound",
    aisle: "Produce",
  });
}

/** Adds long names, three more members, full days and long lists to the demo family of `server`. */
export async function seedCrowdedHousehold({ clients: { dana, mia }, providers }) {
  const [family] = await dana.list("/families");
  await dana.patch(`/families/${family.id}`, {
    name: "The Featherstonehaugh-Parkers of Cottonwood Boulevard",
    groceryUrl: "https://grocer.example.com/search?q={item}",
  });
  for (const profile of PROFILES) await dana.post("/members", profile);
  const memberIds = (await dana.list("/members")).map(({ id }) => id);

  await seedSchedule(dana, memberIds);
  await seedChores(dana, mia, memberIds);
  await seedMeals(dana);
  await dana.post("/notes", { text: LONG_NOTE, tags: ["school", "conferences", "parking", "forms"] });
  await pairDashboard(dana, "Tablet on the refrigerator downstairs");
  await connectCalendar(dana, {
    provider: "ics_feed",
    url: `${providers.feedUrl}.missing`,
    displayName: "Oakwood Elementary School events, holidays and early days",
    memberIds,
  });
  await dana.post("/family-feed");
  for (const sceneName of ["mountains", "camping", "sailing", "kite", "birthday", "friends"])
    await dana.post("/photos", buildImageForm(await drawScene(sceneName)));
}
