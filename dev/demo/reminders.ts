import { addDays } from "@wrenhouse/domain";
import type { DemoFamily } from "./demoFamily";

export async function seedReminders({ clients, memberIds, today, getInstant }: DemoFamily): Promise<void> {
  const reminders = [
    { title: "Call the pharmacy", remindAt: getInstant(0, "12:30"), memberIds: [memberIds.alex] },
    {
      title: "Pack library books",
      remindAt: getInstant(1, "19:00"),
      memberIds: [memberIds.mia],
      repeat: "weekly",
    },
    { title: "Change the furnace filter", remindAt: addDays(today, 9), repeat: "monthly" },
  ];
  for (const reminder of reminders) await clients.dana.post("/reminders", reminder);
}
