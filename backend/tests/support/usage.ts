import { runMeteredAction } from "../../src/services/plans/planLimits";
import { createFamilyScope } from "../../src/services/scopes";

export async function spendAiActions(server, client, actionCount, limit = "aiActions") {
  const scope = createFamilyScope(server.context, client.family.id);
  for (let index = 0; index < actionCount; index++) await runMeteredAction(scope, limit, () => {});
}

export async function countAiActions(client) {
  return (await client.list("/ai-usage")).reduce((total, usage) => total + usage.aiActions, 0);
}
