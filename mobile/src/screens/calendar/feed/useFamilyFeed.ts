import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { FamilyFeed } from "@wrenhouse/domain";
import { useIsOnline, useSyncEngine } from "../../../hooks/useSyncEngine";

const FEED_PATH = "/family-feed";

/** The address is a secret, so it is fetched when needed and never kept on the phone. */
export function useFamilyFeed() {
  const { connection } = useSyncEngine();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [FEED_PATH],
    queryFn: () => connection.get<FamilyFeed>(FEED_PATH),
    enabled: useIsOnline(),
    gcTime: 0,
  });

  async function updateFeed(method: "POST" | "DELETE"): Promise<void> {
    queryClient.setQueryData([FEED_PATH], await connection.request<FamilyFeed>({ method, path: FEED_PATH }));
  }

  return {
    feed: query.data,
    isLoading: query.isLoading,
    reloadFeed: () => query.refetch(),
    issueAddress: () => updateFeed("POST"),
    disableFeed: () => updateFeed("DELETE"),
  };
}
