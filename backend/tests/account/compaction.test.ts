import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startLoopbackServer } from "../../../dev/standIns/loopbackServer";
import { COMPACTION_DELAY_MS } from "../../src/jobs/compaction";
import { buildCalendar, buildEvent, CONNECTION_TEST_SETTINGS, listEventTitles } from "../connections/support";
import { createInboxOptions, sendAndWait } from "../inbox/support";
import { addPhoto } from "../support/album";
import { setUpServer } from "../support/setUpServer";

let directory;
const server = setUpServer(async () => {
  directory = mkdtempSync(path.join(tmpdir(), "wrenhouse-compaction-"));
  const options = await createInboxOptions({}, CONNECTION_TEST_SETTINGS);
  return { ...options, databasePath: path.join(directory, "test.sqlite") };
});
afterEach(() => rmSync(directory, { recursive: true }));

let parent;
beforeEach(async () => {
  parent = await server.createFamily();
});

const postNote = () => parent.send("POST", "/notes", { text: "The gate code is 4711" });

describe("the compaction job", () => {
  let runTask;
  beforeEach(async () => {
    await server.signIn().delete("/me");
    server.clock.advance(COMPACTION_DELAY_MS);
    runTask = jest.spyOn(server.context.adapters.workerPool, "run");
  });

  test("runs once for an erasure", async () => {
    await server.runJobs();
    await server.runJobs();
    expect(runTask).toHaveBeenCalledTimes(1);
  });

  test("leaves the database writable", async () => {
    await server.runJobs();
    expect((await postNote()).status).toBe(200);
  });

  describe("after its worker has crashed", () => {
    beforeEach(async () => {
      jest.spyOn(server.context.logger, "error").mockImplementation(() => {});
      runTask.mockRejectedValueOnce(new Error("Worker terminated"));
      await server.runJobs();
    });

    test("leaves the database writable", async () => {
      expect((await postNote()).status).toBe(200);
    });

    test("runs again", async () => {
      await server.runJobs();
      expect(runTask).toHaveBeenCalledTimes(2);
    });
  });
});

describe("during a compaction", () => {
  /** Returns the function that ends it. */
  function startCompaction() {
    let endCompaction;
    server.context.database.stayReadOnlyDuring(() => new Promise((resolve) => (endCompaction = resolve)));
    return endCompaction;
  }

  /** It ends once a writer waits for it. */
  function startShortCompaction() {
    const { database } = server.context;
    const endCompaction = startCompaction();
    jest.spyOn(database, "waitUntilWritable").mockImplementationOnce(() => {
      setImmediate(endCompaction);
      return database.waitUntilWritable();
    });
  }

  function startShortCompactionAtNextCall(adapter, methodName) {
    jest.spyOn(adapter, methodName).mockImplementationOnce((...parameters) => {
      startShortCompaction();
      return adapter[methodName](...parameters);
    });
  }

  test("a read is answered", async () => {
    await postNote();
    startShortCompaction();
    expect(await parent.list("/notes")).toHaveLength(1);
  });

  test("a write succeeds once it ends", async () => {
    startShortCompaction();
    expect((await postNote()).status).toBe(200);
  });

  test("a write gets 503 if it does not end, so that phones retry", async () => {
    startCompaction();
    expect(await postNote()).toMatchObject({ status: 503, body: { error: { code: "storage_unavailable" } } });
  });

  test("an email that arrives is parsed once it ends", async () => {
    startShortCompaction();
    expect(await sendAndWait(server, parent)).toMatchObject({ status: "parsed" });
  });

  test("an email that a worker was already reading is parsed once it ends", async () => {
    startShortCompactionAtNextCall(server.context.adapters.workerPool, "run");
    expect(await sendAndWait(server, parent)).toMatchObject({ status: "parsed" });
  });

  test("an image that a worker was already encoding is stored once it ends", async () => {
    startShortCompactionAtNextCall(server.context.adapters.workerPool, "run");
    await addPhoto(parent);
    expect(await parent.list("/photos")).toHaveLength(1);
  });

  test("an image whose files were already being written is stored once it ends", async () => {
    startShortCompactionAtNextCall(server.context.adapters.mediaFiles, "writeImage");
    await addPhoto(parent);
    expect(await parent.list("/photos")).toHaveLength(1);
  });

  test("a calendar that was already downloading is synced once it ends", async () => {
    const { adapters } = server.context;
    const feed = buildCalendar(buildEvent("UID:picnic", "SUMMARY:Picnic", "DTSTART;VALUE=DATE:20270320"));
    const feedServer = await startLoopbackServer((_request, response) => response.end(feed));
    startShortCompactionAtNextCall(adapters, "guardedFetch");
    await parent.post("/connections", { provider: "ics_feed", url: feedServer.url, displayName: "School" });
    await adapters.calendarSyncQueue.waitUntilIdle();
    await feedServer.stop();
    expect(await listEventTitles(parent)).toEqual(["Picnic"]);
  });
});
