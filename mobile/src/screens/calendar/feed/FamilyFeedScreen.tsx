import { FEED_MONTHS } from "@wrenhouse/domain";
import { Card, Pill, Text } from "@wrenhouse/ui";
import { Button } from "../../../controls/Button";
import { EmptyView, LoadingView } from "../../../components/EmptyView";
import { IconTile } from "../../../components/IconTile";
import { Column, Row } from "../../../components/layout";
import { ListCard, ListRow } from "../../../components/ListCard";
import { OnlineButton } from "../../../components/OnlineButton";
import { Screen } from "../../../components/Screen";
import { showToast } from "../../../toasts";
import { useDevice } from "../../../hooks/useDevice";
import { useFamilyFeed } from "./useFamilyFeed";

const REPLACE_CONFIRMATION = {
  title: "Replace the link?",
  message: "The current link stops working. Everyone who should still follow will need the new one.",
  confirmLabel: "Replace",
};

const DISABLE_CONFIRMATION = {
  title: "Stop sharing?",
  message: "The link stops working for everyone who has it.",
  confirmLabel: "Stop",
};

function LinkCard({ url }: { url: string }) {
  const { copyText, shareText } = useDevice().textSharing;
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="label">Your private link</Text>
        </Column>
        <Pill tone="success" label="On" />
      </Row>
      <Text variant="caption" color="secondary" selectable>
        {url}
      </Text>
      <Row>
        <Button
          label="Copy"
          icon="copy-outline"
          variant={shareText ? "secondary" : "primary"}
          isFlexible
          onPress={() => copyText(url).then(() => showToast("Link copied"))}
        />
        {shareText && <Button label="Share" icon="share-outline" isFlexible onPress={() => shareText(url)} />}
      </Row>
    </Card>
  );
}

function FeedExplanation() {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title="Works in any calendar app"
        detail="A grandparent or sitter chooses “Subscribe” or “From URL” there, and pastes the link."
      />
      <ListRow
        leading={<IconTile icon="eye" />}
        title="Anyone with the link can look"
        detail={`They see what, when, where and who, up to ${FEED_MONTHS.future} months ahead. Notes and connected calendars stay private.`}
      />
      <ListRow
        leading={<IconTile icon="refresh" />}
        title="You stay in charge"
        detail="Replace the link or stop at any time. It is also replaced when an adult leaves the family."
      />
    </ListCard>
  );
}

function FeedSettings() {
  const { dialogs } = useDevice();
  const { feed, isLoading, reloadFeed, issueAddress, disableFeed } = useFamilyFeed();

  async function confirmReplace() {
    if (await dialogs.confirm(REPLACE_CONFIRMATION)) await issueAddress();
  }

  async function confirmDisable() {
    if (await dialogs.confirm(DISABLE_CONFIRMATION)) await disableFeed();
  }

  if (isLoading) return <LoadingView />;
  if (!feed) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="Couldn't load the link"
        message="Check your connection, then try again."
      >
        <Button label="Try again" onPress={reloadFeed} />
      </EmptyView>
    );
  }
  if (feed.url === null) {
    return (
      <>
        <FeedExplanation />
        <OnlineButton label="Create a private link" onPress={issueAddress} />
      </>
    );
  }
  return (
    <>
      <LinkCard url={feed.url} />
      <FeedExplanation />
      <Row>
        <OnlineButton label="Replace link" variant="secondary" isFlexible onPress={confirmReplace} />
        <OnlineButton label="Stop sharing" variant="danger" isFlexible onPress={confirmDisable} />
      </Row>
    </>
  );
}

export function FamilyFeedScreen() {
  return (
    <Screen title="Share your calendar">
      <FeedSettings />
    </Screen>
  );
}
