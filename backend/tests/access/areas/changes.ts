export const access = { "GET /changes": "member" };
