import type { DateTime } from "luxon";
import { composeForward } from "./forwards";

/** Returns forwards of typical family email, dated from `now`. */
export function composeSampleEmails(now: DateTime) {
  const formatDayIn = (days: number) => now.plus({ days }).setLocale("en-US").toFormat("EEEE, MMMM d");
  const party = {
    from: "Priya Nair <priya@example.com>",
    subject: "Arjun's birthday party",
    text: `Hi all,

Please join us for Arjun's birthday party on ${formatDayIn(16)} from 2:00 to 4:00 pm at Bounce Barn, 18 Mill Road.

RSVP by ${formatDayIn(9)} so that we know how much cake to order.

Priya`,
  };
  const newsletter = {
    from: "Oakwood Elementary <office@oakwood.example.org>",
    subject: "Oakwood news",
    text: `Dear families,

Thank you to everyone who helped in the garden last Saturday.

Coming up
- ${formatDayIn(6)} - Class Picture Day
- ${formatDayIn(12)} - Science Night, 6:00-7:30 pm in the gym
- ${formatDayIn(20)} - Early dismissal at 12:30 pm

Please return the signed museum permission slip by ${formatDayIn(5)}.

Office hours: Monday-Friday, 8:00 am-3:30 pm`,
  };
  const bill = {
    from: "Valley Water <billing@valleywater.example.com>",
    subject: "Your bill is ready",
    text: `Statement date: ${formatDayIn(0)}
Amount due: $64.20
Due date: ${formatDayIn(21)}`,
  };
  return {
    "Party invitation": composeForward(party, now, "This is for Sam"),
    "School newsletter": composeForward(newsletter, now),
    "Water bill": composeForward(bill, now),
  };
}
