import type { AppContext } from "@wrenhouse/backend/src/context";
import { familyRules } from "@wrenhouse/backend/src/services/family/familyRules";
import { updateRecord } from "@wrenhouse/backend/src/services/records/recordStore";
import {
  addDays,
  combineDayAndTime,
  getDayAt,
  type Family,
  type Invite,
  type Member,
} from "@wrenhouse/domain";
import { DateTime } from "luxon";
import { RestClient } from "../restClient";
import { issueToken } from "../testLoginRouter";
import { TEST_LOGINS } from "../testLogins";

/** Creates the premium demo family and an empty free one. Sam is a profile; the others can sign in. */
export async function createDemoFamily(context: AppContext, serverUrl: string, timeZone: string) {
  const signIn = (name: keyof typeof TEST_LOGINS) =>
    new RestClient(serverUrl, issueToken(context, TEST_LOGINS[name].email));
  const clients = { dana: signIn("dana"), alex: signIn("alex"), mia: signIn("mia") };
  const today = getDayAt(context.clock.now(), timeZone);

  function addProfile(displayName: string, role: string, age: number, daysUntilBirthday: number) {
    const birthday = DateTime.fromISO(addDays(today, daysUntilBirthday))
      .minus({ years: age + 1 })
      .toISODate();
    return clients.dana.post<Member>("/members", { displayName, role, birthday });
  }

  async function linkAccount(client: RestClient, profile: Member) {
    const { code } = await clients.dana.post<Invite>("/families/invite", { memberId: profile.id });
    await client.post("/families/join", { code });
  }

  const { family, member: dana } = await clients.dana.post<{ family: Family; member: Member }>("/families", {
    name: "The Parkers",
    timeZone,
    displayName: "Dana",
  });
  updateRecord({ ...context, family }, familyRules, family, { plan: "premium" });
  const alex = await addProfile("Alex", "adult", 40, 130);
  const sam = await addProfile("Sam", "child", 9, 17);
  const mia = await addProfile("Mia", "child", 7, 220);
  await linkAccount(clients.alex, alex);
  await linkAccount(clients.mia, mia);
  await signIn("robin").post("/families", { name: "Robin's Place", timeZone, displayName: "Robin" });

  return {
    context,
    clients,
    familyId: family.id,
    memberIds: { dana: dana.id, alex: alex.id, sam: sam.id, mia: mia.id },
    today,
    /** Returns the instant of `wallTime` ("HH:mm") on the day `dayOffset` days from today. */
    getInstant: (dayOffset: number, wallTime: string) =>
      combineDayAndTime(addDays(today, dayOffset), wallTime, timeZone),
  };
}

export type DemoFamily = Awaited<ReturnType<typeof createDemoFamily>>;
