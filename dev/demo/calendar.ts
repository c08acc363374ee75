import { addDays, getWeekday } from "@wrenhouse/domain";
import type { DemoFamily } from "./demoFamily";

/** The weekly events began this many days ago, so that earlier weeks are not empty. */
const SERIES_AGE_DAYS = 28;
const WEEKDAYS = { monday: 1, tuesday: 2, thursday: 4, friday: 5, saturday: 6, sunday: 7 };

export async function seedCalendar({ clients, memberIds, today, getInstant }: DemoFamily): Promise<void> {
  const { dana, alex, sam, mia } = memberIds;

  function buildSpan(dayOffset: number, startTime: string, endTime: string) {
    return { start: getInstant(dayOffset, startTime), end: getInstant(dayOffset, endTime) };
  }

  function buildWeeklySpan(weekday: number, startTime: string, endTime: string, rrule = "FREQ=WEEKLY") {
    return { ...buildSpan(weekday - getWeekday(today) - SERIES_AGE_DAYS, startTime, endTime), rrule };
  }

  const events = [
    {
      title: "School drop-off",
      location: "Oakwood Elementary",
      memberIds: [alex, mia],
      ...buildWeeklySpan(WEEKDAYS.monday, "08:15", "08:45", "FREQ=WEEKLY;BYDAY=MO,WE,FR"),
    },
    {
      title: "Piano lesson",
      memberIds: [sam, dana],
      reminderMinutes: 30,
      notes: "Bring the blue theory book.",
      ...buildWeeklySpan(getWeekday(today), "16:30", "17:00"),
    },
    {
      title: "Ballet",
      location: "Riverside Studio",
      memberIds: [mia],
      ...buildWeeklySpan(WEEKDAYS.tuesday, "15:30", "16:30"),
    },
    {
      title: "Chess club",
      location: "School library",
      memberIds: [sam],
      ...buildWeeklySpan(WEEKDAYS.friday, "14:30", "15:30"),
    },
    {
      title: "PTA night",
      memberIds: [dana],
      ...buildWeeklySpan(WEEKDAYS.thursday, "17:30", "18:30", "FREQ=WEEKLY;INTERVAL=2"),
    },
    {
      title: "Swim lesson",
      location: "Community pool",
      memberIds: [mia, alex],
      ...buildWeeklySpan(WEEKDAYS.saturday, "11:30", "12:30"),
    },
    { title: "Lunch with Gran", ...buildWeeklySpan(WEEKDAYS.sunday, "12:00", "13:30") },
    {
      title: "Car repair",
      location: "Main Street Garage",
      memberIds: [alex],
      ...buildSpan(-2, "10:30", "12:00"),
    },
    { title: "Book club", memberIds: [dana], ...buildSpan(-4, "18:30", "20:00") },
    {
      title: "Class party",
      location: "Jump Zone",
      memberIds: [mia],
      reminderMinutes: 60,
      notes: "Needs grip socks.",
      ...buildSpan(1, "14:00", "16:00"),
    },
    { title: "Eye test", memberIds: [mia, dana], ...buildSpan(5, "10:00", "10:45") },
    { title: "Date night", memberIds: [dana, alex], ...buildSpan(8, "19:00", "22:00") },
    { title: "Alex in Denver", memberIds: [alex], start: addDays(today, 3), end: addDays(today, 6) },
    { title: "Cabin trip", location: "Pine Lake", start: addDays(today, 21), end: addDays(today, 24) },
  ];
  for (const event of events) await clients.dana.post("/events", event);
}
