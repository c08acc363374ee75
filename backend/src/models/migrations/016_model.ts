export default `
  ALTER TABLE families ADD COLUMN ai_consent TEXT;
`;
