import { Chip } from "@wrenhouse/mobile/src/controls/Chip";
import { Row } from "@wrenhouse/mobile/src/components/layout";
import { useSession } from "@wrenhouse/mobile/src/hooks/useSession";
import { Card, Text } from "@wrenhouse/ui";
import { DEV_PORTS } from "../ports";
import { TEST_LOGINS } from "../testLogins";
import { getDevUrl } from "./devHost";

export function TestLoginButtons() {
  const { openSession } = useSession();
  const toolsUrl = getDevUrl(DEV_PORTS.tools);

  async function signInAs(name: string) {
    const response = await fetch(`${toolsUrl}/logins/${name}`, { method: "POST" });
    const { token } = (await response.json()) as { token: string };
    await openSession(token);
  }

  return (
    <Card>
      <Text variant="label">Test logins</Text>
      <Row isWrapping>
        {Object.entries(TEST_LOGINS).map(([name, { label }]) => (
          <Chip key={name} role="button" label={label} onPress={() => signInAs(name)} />
        ))}
      </Row>
      <Text variant="caption" color="secondary">
        Emailed codes appear in the terminal and at {toolsUrl}.
      </Text>
    </Card>
  );
}
