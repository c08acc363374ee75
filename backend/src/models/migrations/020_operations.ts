export default `
CREATE TABLE erasures (id_hash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE secret_fingerprint (fingerprint TEXT) STRICT;
INSERT INTO secret_fingerprint VALUES (NULL);
`;
