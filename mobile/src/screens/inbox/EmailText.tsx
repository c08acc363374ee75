import { describeError, NEEDS_CONNECTION } from "@wrenhouse/client";
import { Card, Text } from "@wrenhouse/ui";
import { LoadingView } from "../../components/EmptyView";
import { Notice } from "../../components/Notice";
import { useEmailText } from "../../hooks/useInbox";

/** Plain text only, so that nothing in an email can load or run. */
export function EmailText({ emailId }: { emailId: string }) {
  const { data, error, isFetching, refetch } = useEmailText(emailId);
  if (data) {
    return (
      <Card>
        <Text selectable color={data.text ? "text" : "secondary"}>
          {data.text || "This email has no text."}
        </Text>
      </Card>
    );
  }
  if (isFetching) return <LoadingView />;
  return (
    <Notice
      tone="neutral"
      icon="refresh"
      message={error ? describeError(error) : NEEDS_CONNECTION}
      onPress={() => refetch()}
    />
  );
}
