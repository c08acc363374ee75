import { spendAiActions } from "../../support/usage";

export const access = {
  "GET /ai-usage": "member",
  "GET /purchases/availability": "parent",
  "POST /purchases": "parent",
};

export const records = {
  async "ai-usage"(parent, server) {
    await spendAiActions(server, parent, 1);
    return (await parent.list("/ai-usage"))[0].id;
  },
};
