export const access = { "POST /ai/voice": "member" };

export const bodies = { "POST /ai/voice": { transcript: "hello" } };
