import { RECORD_COLUMNS } from "./recordColumns";

export default `
CREATE TABLE monthly_usage (${RECORD_COLUMNS},
  month TEXT NOT NULL,
  ai_actions INTEGER NOT NULL,
  artworks INTEGER NOT NULL
) STRICT;
CREATE INDEX monthly_usage_by_change ON monthly_usage (family_id, change_number);

CREATE TABLE base_plans (
  family_id TEXT PRIMARY KEY REFERENCES families (id) ON DELETE CASCADE,
  plan TEXT NOT NULL
) STRICT;

CREATE TABLE purchases (
  transaction_id TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  proof TEXT NOT NULL,
  paid_until_ms INTEGER NOT NULL,
  is_active INTEGER NOT NULL
) STRICT;
CREATE INDEX purchases_by_family ON purchases (family_id);
`;
