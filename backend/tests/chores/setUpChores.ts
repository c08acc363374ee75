import { setUpServer } from "../support/setUpServer";

/** Before each test, starts a server whose family has a parent and two children with accounts. */
export function setUpChores() {
  const server = setUpServer();
  const home = {
    server,
    addTask: (fields = {}) =>
      home.parent.post("/tasks", {
        title: "Feed the dog",
        assigneeId: home.sam.member.id,
        points: 10,
        ...fields,
      }),
    getBalance: async (client = home.sam) => (await client.get("/me")).member.pointsBalance,
    listTasks: async (status) => (await home.parent.list("/tasks")).filter((task) => task.status === status),
    listDueDates: async (status) => (await home.listTasks(status)).map((task) => task.dueAt).sort(),
    async runJobsAt(instant) {
      server.clock.set(instant);
      await server.runJobs();
    },
  };
  beforeEach(async () => {
    home.parent = await server.createFamily();
    home.sam = await server.joinFamily(home.parent, "child", "Sam");
    home.mia = await server.joinFamily(home.parent, "child", "Mia");
  });
  return home;
}

/** Posts a task action such as "complete". With `editedAt`, it is one that waited in an outbox. */
export function sendAction(client, task, action, editedAt = undefined) {
  return client.send(
    "POST",
    `/tasks/${task.id}/${action}`,
    undefined,
    editedAt && { "x-edited-at": editedAt },
  );
}
