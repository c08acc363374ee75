import { PAIRING_LIFETIME_MINUTES } from "@wrenhouse/domain";
import { Card, Icon, Logo } from "@wrenhouse/ui";
import { StyleSheet, View } from "react-native";
import { WallText } from "../components/WallText";
import { WALL_CARD_RADIUS, WALL_SPACING } from "../theme";

function PairingInstructions({ code }: { code: string }) {
  return (
    <>
      <WallText variant="date" color="secondary" align="center">
        In Wrenhouse on your phone, open{"\n"}
        <WallText variant="date">More › Family & Settings › Wall screens</WallText>
        {"\n"}and enter this code.
      </WallText>
      <View accessible role="img" aria-label={`Pairing code ${[...code].join(" ")}`} style={styles.code}>
        {[...code].map((character, index) => (
          <Card key={index} style={styles.codeCharacter}>
            <WallText variant="clock" color="accent">
              {character}
            </WallText>
          </Card>
        ))}
      </View>
      <WallText variant="body" color="secondary" align="center">
        The code works once, and changes every {PAIRING_LIFETIME_MINUTES} minutes.
      </WallText>
    </>
  );
}

function ConnectionAdvice() {
  return (
    <>
      <Icon name="cloud-offline-outline" size={96} color="warning" />
      <WallText variant="date" color="secondary" align="center">
        This screen can't get a pairing code yet.{"\n"}Check its Wi-Fi. It keeps trying by itself.
      </WallText>
    </>
  );
}

export function PairingScreen({ code }: { code: string | null }) {
  return (
    <View style={styles.screen}>
      <Logo size={128} />
      <WallText variant="display" role="heading" align="center">
        Put your family's day on this screen
      </WallText>
      {code === null ? <ConnectionAdvice /> : <PairingInstructions code={code} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: WALL_SPACING.page,
    gap: WALL_SPACING.page,
  },
  code: { flexDirection: "row", gap: WALL_SPACING.md },
  codeCharacter: {
    width: 160,
    height: 200,
    padding: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: WALL_CARD_RADIUS,
  },
});
