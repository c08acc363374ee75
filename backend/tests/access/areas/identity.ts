export const access = {
  "GET /auth/providers": "public",
  "POST /auth/provider/apple/start": "public",
  "POST /auth/provider/openid/start": "public",
  "POST /auth/provider": "public",
  "POST /auth/provider/code/request": "public",
  "POST /auth/provider/code/verify": "public",
  "GET /oauth/callback": "public",
  "GET /me/providers": "account",
  "DELETE /me/providers/:provider": "account",
};
