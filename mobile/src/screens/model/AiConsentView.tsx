import {
  formatDay,
  getDayOf,
  isConsentGranted,
  isConsentPending,
  type AiServerHosts,
} from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { useHousehold } from "../../hooks/useHousehold";
import { AiServerSection } from "./AiServerSection";

interface Props {
  hosts: AiServerHosts;
  onDecide: (isGranted: boolean) => Promise<void>;
}

function DecisionNotice() {
  const { family, members } = useHousehold();
  if (!family.aiConsent) return null;
  const { isGranted, decidedBy, decidedAt } = family.aiConsent;
  const name = members.find(({ id }) => id === decidedBy)?.displayName ?? "A parent";
  const day = formatDay(getDayOf(decidedAt, family.timeZone), family.locale, "monthAndDay");
  return isGranted ? (
    <Notice tone="success" icon="checkmark-circle" message={`On. ${name} allowed it on ${day}.`} />
  ) : (
    <Notice
      tone="neutral"
      icon="lock-closed"
      message={`Off, so nothing is sent. ${name} chose this on ${day}.`}
    />
  );
}

export function AiConsentView({ hosts, onDecide }: Props) {
  const { family, currentMember } = useHousehold();
  const isPending = isConsentPending(family.aiConsent, hosts);
  const isAnyGranted = Object.values(hosts).some((host) => isConsentGranted(family.aiConsent, host));
  const isParent = currentMember.role === "parent";
  const pendingMessage = isAnyGranted
    ? "A server has been added. It gets nothing until a parent allows it."
    : "Nothing is sent until a parent allows it.";
  return (
    <>
      {isPending ? <Notice tone="accent" icon="lock-closed" message={pendingMessage} /> : <DecisionNotice />}
      <Text color="secondary">
        Wrenhouse works without an AI server. With one it can also try{" "}
        {hosts.model ? "cursive, menus and harder questions" : "more kinds of artwork"}. It can make mistakes,
        so you still confirm everything.
      </Text>
      {hosts.model !== undefined && <AiServerSection kind="model" host={hosts.model} />}
      {hosts.image !== undefined && <AiServerSection kind="image" host={hosts.image} />}
      {isParent ? (
        <Row>
          {(isPending || isAnyGranted) && (
            <OnlineButton
              label={isAnyGranted ? "Turn off" : "Don't allow"}
              variant="secondary"
              isFlexible={!isPending}
              onPress={() => onDecide(false)}
            />
          )}
          {(isPending || !isAnyGranted) && (
            <OnlineButton label="Allow for our family" isFlexible onPress={() => onDecide(true)} />
          )}
        </Row>
      ) : (
        <Notice tone="neutral" icon="information-circle" message="Only a parent can change this." />
      )}
    </>
  );
}
