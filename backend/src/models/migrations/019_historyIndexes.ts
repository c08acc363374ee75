export default `
CREATE INDEX outstanding_tasks ON tasks (family_id, due_at, available_from) WHERE status IN ('open', 'rejected');
CREATE INDEX past_task_instances ON tasks (due_at)
  WHERE repeat IN ('daily', 'weekly') AND status IN ('done', 'missed', 'skipped');
CREATE INDEX active_reminders ON reminders (family_id) WHERE done_at IS NULL OR repeat != 'none';
`;
