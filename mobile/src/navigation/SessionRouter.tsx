import { useEffect, type ReactNode } from "react";
import { HouseholdProvider } from "../providers/HouseholdProvider";
import { useDevice } from "../hooks/useDevice";
import { useSession } from "../hooks/useSession";
import { FamilySetupScreen } from "../screens/welcome/FamilySetupScreen";
import { WelcomeScreen } from "../screens/welcome/WelcomeScreen";
import { UploadQueueProvider } from "../providers/UploadQueueProvider";
import { StackNavigator } from "./StackNavigator";

export function SessionRouter({ welcomeFooter }: { welcomeFooter: ReactNode }) {
  const { session } = useSession();
  const { dialogs } = useDevice();
  // A confirmation must not outlive the session in which it was asked.
  useEffect(() => dialogs.cancel, [dialogs, session]);

  if (!session) return <WelcomeScreen footer={welcomeFooter} />;
  if (!session.membership) return <FamilySetupScreen session={session} />;
  return (
    <HouseholdProvider
      key={session.token + session.membership.memberId}
      identity={{ token: session.token, ...session.membership }}
    >
      <UploadQueueProvider>
        <StackNavigator />
      </UploadQueueProvider>
    </HouseholdProvider>
  );
}
