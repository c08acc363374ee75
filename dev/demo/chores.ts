import { choreRules } from "@wrenhouse/backend/src/services/chores/choreRules";
import { pointEntryRules } from "@wrenhouse/backend/src/services/chores/ledger";
import { completeTask } from "@wrenhouse/backend/src/services/chores/taskCommands";
import { createRecord } from "@wrenhouse/backend/src/services/records/recordCommands";
import { createCaller } from "@wrenhouse/backend/src/services/scopes";
import { addDays, DAY_MS, EDITED_AT_HEADER, MINUTE_MS, toInstant } from "@wrenhouse/domain";
import type { InputOf, Member, taskCollection } from "@wrenhouse/domain";
import type { DemoFamily } from "./demoFamily";

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const REWARDS = [
  { name: "30 minutes of games", emoji: "🎮", cost: 25 },
  { name: "Ice cream trip", emoji: "🍦", cost: 40, stock: 2 },
  { name: "Pick the movie", emoji: "🎬", cost: 60 },
  { name: "Camp in the backyard", emoji: "⛺", cost: 150 },
];

const PAST_TASKS = [
  { child: "sam", title: "Wash the car", points: 15, ageInDays: 8 },
  { child: "mia", title: "Match the socks", points: 8, ageInDays: 7 },
  { child: "sam", title: "Vacuum the stairs", points: 12, ageInDays: 2 },
  { child: "mia", title: "Put away the groceries", points: 10, ageInDays: 2 },
  { child: "mia", title: "Set the table", points: 5, ageInDays: 1 },
] as const;

/** Calls the services under an earlier clock, because the API dates every point entry now. */
async function seedHistory({ context, clients, memberIds }: DemoFamily): Promise<void> {
  const { member } = await clients.dana.get<{ member: Member }>("/me");
  const createPastCaller = (ageInDays: number) =>
    createCaller({ ...context, clock: { now: () => context.clock.now() - ageInDays * DAY_MS } }, member);

  for (const memberId of [memberIds.sam, memberIds.mia]) {
    createRecord(createPastCaller(10), pointEntryRules, {
      memberId,
      delta: 20,
      note: "Stars from the fridge chart",
    });
  }
  for (const { child, ageInDays, ...fields } of PAST_TASKS) {
    const caller = createPastCaller(ageInDays);
    completeTask(caller, createRecord(caller, choreRules, { ...fields, assigneeId: memberIds[child] }).id);
  }
}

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

  const toyTask = await addTask("Put away toys", mia, { points: 2, repeat: "daily" });
  const plantTask = await addTask("Water the plants", mia, {
    points: 5,
    repeat: "weekly",
    requiresApproval: true,
  });
  const headers = { [EDITED_AT_HEADER]: toInstant(context.clock.now() - 10 * MINUTE_MS) };
  for (const { id } of [toyTask, plantTask])
    await clients.mia.post(`/tasks/${id}/complete`, undefined, headers);
}

export async function seedChores(demo: DemoFamily): Promise<void> {
  for (const reward of REWARDS) await demo.clients.dana.post("/rewards", reward);
  await seedHistory(demo);
  await seedTasks(demo);
}
