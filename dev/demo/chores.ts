import { addDays, EDITED_AT_HEADER, MINUTE_MS, toInstant } from "@wrenhouse/domain";
import type { InputOf, taskCollection } from "@wrenhouse/domain";
import type { DemoFamily } from "./demoFamily";

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const REWARDS = [
  { name: "30 minutes of games", emoji: "🎮", cost: 25 },
  { name: "Ice cream trip", emoji: "🍦", cost: 40, stock: 2 },
  { name: "Pick the movie", emoji: "🎬", cost: 60 },
  { name: "Camp in the garden", emoji: "⛺", cost: 150 },
];

async function seedTasks({ context, clients, memberIds, today, getInstant }: DemoFamily): Promise<void> {
  const { dana, alex, sam, mia } = memberIds;
  const addTask = (
    title: string,
    assigneeId: string | null,
    fields: Partial<InputOf<typeof taskCollection>>,
  ) => clients.dana.post("/tasks", { title, assigneeId, ...fields });

  await addTask("Feed the dog", mia, {
    dueAt: getInstant(0, "18:00"),
    points: 5,
    repeat: "daily",
    rotation: [mia, sam],
  });
  await addTask("Practice spelling", mia, { points: 5, repeat: "weekly", weekdays: SCHOOL_DAYS });
  await addTask("Tidy bedroom", sam, {
    dueAt: addDays(today, 1),
    points: 10,
    repeat: "weekly",
    requiresApproval: true,
  });
  await addTask("Take out the recycling", sam, { dueAt: addDays(today, 3), points: 5, repeat: "weekly" });
  await addTask("Sign field trip form", dana, { dueAt: addDays(today, -1) });
  await addTask("Change the furnace filter", alex, { dueAt: addDays(today, 9), repeat: "monthly" });
  await addTask("Book a haircut for Sam", null, {});

  const bedTask = await addTask("Make the bed", mia, { points: 2, repeat: "daily" });
  const plantTask = await addTask("Water the plants", mia, {
    points: 5,
    repeat: "weekly",
    requiresApproval: true,
  });
  const headers = { [EDITED_AT_HEADER]: toInstant(context.clock.now() - 10 * MINUTE_MS) };
  for (const { id } of [bedTask, plantTask])
    await clients.mia.post(`/tasks/${id}/complete`, undefined, headers);
}

export async function seedChores(demo: DemoFamily): Promise<void> {
  const { clients, memberIds } = demo;
  const adjustments = [
    { memberId: memberIds.mia, delta: 33, note: "Stars from the fridge chart" },
    { memberId: memberIds.mia, delta: 10, note: "Helped carry the groceries" },
    { memberId: memberIds.sam, delta: 52, note: "Stars from the fridge chart" },
  ];
  for (const adjustment of adjustments) await clients.dana.post("/point-entries", adjustment);
  for (const reward of REWARDS) await clients.dana.post("/rewards", reward);
  await seedTasks(demo);
}
