import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE photos (${RECORD_COLUMNS},
  kind TEXT NOT NULL,
  storage_path TEXT NOT NULL,
  thumb_path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  byte_size INTEGER NOT NULL,
  uploaded_by TEXT,
  parent_photo_id TEXT,
  style TEXT,
  is_generated INTEGER NOT NULL
) STRICT;
CREATE INDEX photos_by_change ON photos (family_id, change_number);
CREATE INDEX photos_by_image ON photos (family_id, storage_path, byte_size);
CREATE INDEX photos_by_parent ON photos (family_id, parent_photo_id) WHERE parent_photo_id IS NOT NULL;
`;
