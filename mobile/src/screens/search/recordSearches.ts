import { createRecordSearch } from "@wrenhouse/domain";
import type { MemoryNote, ScheduledReminder, Task } from "@wrenhouse/domain";

export const searchTasks = createRecordSearch((task: Task) => [task.title]);
export const searchReminders = createRecordSearch((reminder: ScheduledReminder) => [reminder.title]);
export const searchNotes = createRecordSearch((note: MemoryNote) => [note.text, ...note.tags]);
