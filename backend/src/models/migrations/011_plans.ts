export default `
CREATE TABLE monthly_usage (
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  month TEXT NOT NULL,
  plan_limit TEXT NOT NULL,
  use_count INTEGER NOT NULL,
  PRIMARY KEY (family_id, month, plan_limit)
) STRICT, WITHOUT ROWID;
`;
