import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE drafts (${RECORD_COLUMNS},
  kind TEXT NOT NULL,
  origin TEXT NOT NULL,
  status TEXT NOT NULL,
  valid INTEGER NOT NULL,
  action TEXT NOT NULL,
  target_id TEXT,
  payload TEXT NOT NULL,
  raw_text TEXT NOT NULL,
  source_boxes TEXT NOT NULL,
  warnings TEXT NOT NULL,
  image_path TEXT,
  batch_id TEXT,
  duplicate_of_id TEXT,
  record_id TEXT,
  created_by TEXT NOT NULL
) STRICT;
CREATE INDEX drafts_by_change ON drafts (family_id, change_number);
CREATE INDEX drafts_by_batch ON drafts (batch_id);
CREATE INDEX drafts_by_image ON drafts (family_id, image_path) WHERE image_path IS NOT NULL;
CREATE INDEX drafts_by_creation ON drafts (created_at);
`;
