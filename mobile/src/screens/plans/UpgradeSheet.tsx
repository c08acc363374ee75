import { describeReachedLimit, isAdult } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { EmptyView } from "../../components/EmptyView";
import { SheetScreen } from "../../components/SheetScreen";
import { useHousehold } from "../../hooks/useHousehold";
import type { ScreenProps } from "../../routeParams";
import { PremiumOffer } from "./PremiumOffer";

export function UpgradeSheet({ navigation, route }: ScreenProps<"Upgrade">) {
  const { family, currentMember } = useHousehold();
  const [limitedPlan] = useState(family.plan);

  if (!isAdult(currentMember)) {
    return (
      <SheetScreen title="That's all for now" isFitted>
        <EmptyView
          icon="hourglass"
          title="Your family has used this up"
          message="Ask a grown-up to take a look."
        />
      </SheetScreen>
    );
  }
  if (limitedPlan === "free" && family.plan === "premium") {
    return (
      <SheetScreen title="Thank you" isFitted>
        <EmptyView
          icon="sparkles"
          title="Your family has Premium"
          message="You can pick up where you left off."
        >
          <Button label="Continue" onPress={() => navigation.goBack()} />
        </EmptyView>
      </SheetScreen>
    );
  }
  return (
    <SheetScreen title={limitedPlan === "free" ? "Upgrade for more" : "That's all for this month"} isFitted>
      <Text color="secondary">{describeReachedLimit(route.params.limit, limitedPlan)}</Text>
      {limitedPlan === "free" && <PremiumOffer />}
    </SheetScreen>
  );
}
