import type { PendingLink } from "@wrenhouse/domain";
import { createThemedStyles, Text } from "@wrenhouse/ui";
import { View } from "react-native";
import { Button } from "../../controls/Button";
import { Column, Row } from "../../components/layout";
import { useAsyncPress } from "../../controls/useAsyncPress";
import { useDevice } from "../../hooks/useDevice";
import { useIdentityProviders, useProviderSignIn } from "../../hooks/useProviderSignIn";

/** One button for each provider that the server has and this device supports. */
export function ProviderButtons({ onPendingLink }: { onPendingLink: (pendingLink: PendingLink) => void }) {
  const styles = useStyles();
  const { appleSignIn } = useDevice();
  const providers = useIdentityProviders();
  const { signInWithApple, signInWithOpenId } = useProviderSignIn(onPendingLink);
  const applePress = useAsyncPress(signInWithApple);
  const hasApple = appleSignIn.isSupported && providers.some(({ id }) => id === "apple");
  const openIdProvider = providers.find(({ id }) => id === "openid");

  if (!hasApple && !openIdProvider) return null;
  return (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.divider} />
        <Text variant="caption" color="secondary">
          or
        </Text>
        <View style={styles.divider} />
      </Row>
      {hasApple && (
        <View aria-busy={applePress.isBusy} style={applePress.isBusy && styles.busy}>
          <appleSignIn.Button onPress={applePress.handlePress} />
        </View>
      )}
      {openIdProvider && (
        <Button
          label={`Continue with ${openIdProvider.name}`}
          icon={openIdProvider.name === "Google" ? "logo-google" : "key-outline"}
          variant="secondary"
          onPress={signInWithOpenId}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flex: 1, height: 1, backgroundColor: colors.edge },
  busy: { opacity: 0.5 },
}));
