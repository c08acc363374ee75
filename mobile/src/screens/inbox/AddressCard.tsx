import { Card, createThemedStyles, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { Column } from "../../components/layout";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";

export function AddressCard({ address }: { address: string }) {
  const { textSharing } = useDevice();
  const styles = useStyles();
  return (
    <Card>
      <Column>
        <Text variant="label">Your family's address</Text>
        <Text variant="caption" color="secondary">
          Forward any school, club or bill email here. Its dates come back as drafts.
        </Text>
      </Column>
      <Text variant="smallLabel" color="accent" selectable style={styles.address}>
        {address}
      </Text>
      <Button
        label="Copy address"
        icon="copy-outline"
        variant="secondary"
        onPress={() => textSharing.copyText(address).then(() => showToast("Address copied"))}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  address: { backgroundColor: colors.accentTint, borderRadius: RADIUS.control, padding: SPACING.md },
}));
