export default `
CREATE TABLE conversations (
  id TEXT NOT NULL,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
  state TEXT NOT NULL,
  expires_at_ms INTEGER NOT NULL,
  PRIMARY KEY (member_id, id)
) STRICT;
`;
