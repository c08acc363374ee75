import { useQuery } from "@tanstack/react-query";
import {
  familyCollection,
  inboundEmailCollection,
  inboxSenderCollection,
  type EmailText,
} from "@wrenhouse/domain";
import { useRecords } from "./useRecords";
import { useIsOnline, useSyncEngine } from "./useSyncEngine";

/** An email's text is not synced, so it is fetched when it is shown. */
export function useEmailText(emailId: string) {
  const { connection } = useSyncEngine();
  return useQuery({
    queryKey: ["emailText", emailId],
    queryFn: () => connection.get<EmailText>(`/inbox/${emailId}/text`),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
}

/** The sender of a forward gets no reply, and would otherwise assume that its dates are taken care of. */
export function useUnreadEmailCount(): number {
  return useRecords(inboundEmailCollection).filter(
    ({ status, reason }) => status === "failed" || reason === "plan_limit",
  ).length;
}

/** Each action needs the server, and resolves once its result is in the cache. */
export function useInboxActions() {
  const engine = useSyncEngine();
  const { connection } = engine;
  return {
    retryEmail: async (emailId: string): Promise<void> => {
      await connection.post(`/inbox/${emailId}/retry`);
      await engine.pull([inboundEmailCollection]);
    },
    replaceAddress: async (): Promise<void> => {
      await connection.post("/inbox/address");
      await engine.pull([familyCollection]);
    },
    requestSenderCode: (email: string) => connection.post("/inbox-senders/code", { email }),
    addSender: async (verification: { email: string; code: string }): Promise<void> => {
      await connection.post("/inbox-senders", verification);
      await engine.pull([inboxSenderCollection]);
    },
  };
}
