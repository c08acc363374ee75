export default `
CREATE INDEX outstanding_tasks ON tasks (family_id, due_at, available_from) WHERE status IN ('open', 'rejected');
CREATE INDEX active_reminders ON reminders (family_id) WHERE done_at IS NULL OR repeat != 'none';
CREATE INDEX long_events ON events (family_id, end) WHERE julianday(end) - julianday(start) > 31;
CREATE INDEX recipes_by_image ON recipes (family_id, photo_path) WHERE photo_path IS NOT NULL;
CREATE INDEX notes_by_image ON notes (family_id, image_path) WHERE image_path IS NOT NULL;
`;
