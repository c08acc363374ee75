import { Notice } from "../../components/Notice";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";

/** For the screens that delete an account or a family. Only the store can end a subscription. */
export function SubscriptionWarning() {
  const { billing } = useDevice();
  const { family, currentMember } = useHousehold();
  if (!billing || family.plan === "free" || currentMember.role !== "parent") return null;
  return <Notice message="Deleting doesn't cancel a subscription. Cancel it in your app store too." />;
}
