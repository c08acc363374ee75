import type { ArtworkStyle, Photo } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useEffect, useState } from "react";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen } from "../../components/Screen";
import { FittedImage } from "./albumImages";
import { STYLE_LABELS } from "./photoLabels";

const TICK_INTERVAL_MS = 100;
const FRACTION_PER_TICK = 0.03;
const MAX_FRACTION = 0.95;

/** The server reports no progress, so this estimate slows down and never reaches the end. */
function EstimatedProgressBar() {
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    const advanceFraction = () =>
      setFraction((current) => current + (MAX_FRACTION - current) * FRACTION_PER_TICK);
    const timer = setInterval(advanceFraction, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return <ProgressBar label="Artwork" fraction={fraction} />;
}

export function ArtworkProgress({ photo, style }: { photo: Photo; style: ArtworkStyle }) {
  const footer = (
    <>
      <Text variant="label" aria-live="polite">
        Making your artwork…
      </Text>
      <EstimatedProgressBar />
      <Text variant="caption" color="secondary">
        If you leave, it will wait for you on Today.
      </Text>
    </>
  );
  return (
    <Screen title={STYLE_LABELS[style]} isFullWidth footer={footer}>
      <FittedImage path={photo.storagePath} label="Your photo" />
    </Screen>
  );
}
