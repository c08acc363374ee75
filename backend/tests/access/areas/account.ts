export const access = {
  "GET /export": "adult",
  "POST /auth/sign-out-everywhere": "account",
  "DELETE /me": "account",
  "DELETE /families/:id": "parent",
};
