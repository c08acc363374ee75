import { useQuery } from "@tanstack/react-query";
import { familyCollection, type AiConsentRequest, type AiServerHosts } from "@wrenhouse/domain";
import { useIsOnline, useSyncEngine } from "./useSyncEngine";

const SERVERS_PATH = "/ai/servers";

/** `hosts` is undefined until the server has said which AI servers it has. */
export function useAiServers() {
  const engine = useSyncEngine();
  const query = useQuery({
    queryKey: [SERVERS_PATH],
    queryFn: () => engine.connection.get<AiServerHosts>(SERVERS_PATH),
    enabled: useIsOnline(),
  });

  async function saveConsent(isGranted: boolean): Promise<void> {
    const request: AiConsentRequest = { isGranted, hosts: Object.values(query.data ?? {}) };
    await engine.connection.post("/ai/consent", request);
    await engine.pull([familyCollection]);
  }

  return { hosts: query.data, isLoading: query.isLoading, reloadHosts: () => query.refetch(), saveConsent };
}
