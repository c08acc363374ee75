import { PLAN_LIMITS } from "@wrenhouse/domain";
import { Card, Icon, Text } from "@wrenhouse/ui";
import { Column, Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { showToast } from "../../toasts";
import { useHousehold } from "../../hooks/useHousehold";
import { usePurchases } from "../../hooks/usePlan";

const BENEFITS = [
  "Unlimited voice, photo and email capture",
  "As many calendars and wall screens as you like",
  "No limit on the album",
  `${PLAN_LIMITS.premium.artworks} artworks a month`,
];

function PurchaseButtons() {
  const { isAvailable, buyPremium, restorePurchase } = usePurchases();
  if (isAvailable === false) {
    return (
      <Notice
        tone="neutral"
        icon="information-circle"
        message="Purchases are unavailable here. Whoever runs your Wrenhouse server can change your plan."
      />
    );
  }

  async function handleRestore() {
    showToast((await restorePurchase()) ? "Premium restored" : "There is no purchase to restore");
  }

  return (
    <>
      <OnlineButton label="Upgrade to Premium" isDisabled={!isAvailable} onPress={buyPremium} />
      <OnlineButton
        label="Restore a purchase"
        variant="link"
        isDisabled={!isAvailable}
        onPress={handleRestore}
      />
    </>
  );
}

export function PremiumOffer() {
  const { currentMember } = useHousehold();
  return (
    <Card>
      <Text variant="heading">Wrenhouse Premium</Text>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" size={18} color="success" />
          <Column isFlexible>
            <Text>{benefit}</Text>
          </Column>
        </Row>
      ))}
      {currentMember.role === "parent" ? (
        <PurchaseButtons />
      ) : (
        <Notice tone="neutral" icon="information-circle" message="Only a parent can change the plan." />
      )}
    </Card>
  );
}
