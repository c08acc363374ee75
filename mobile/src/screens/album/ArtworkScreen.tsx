import {
  ARTWORK_STYLES,
  describeReachedLimit,
  photoCollection,
  type ArtworkStyle,
  type Draft,
} from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useState } from "react";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { showToast } from "../../toasts";
import { useArtwork } from "../../hooks/useArtwork";
import { useHousehold } from "../../hooks/useHousehold";
import { useMonthlyAllowance } from "../../hooks/usePlan";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { FittedImage } from "./albumImages";
import { ArtworkProgress } from "./ArtworkProgress";
import { ArtworkReview } from "./ArtworkReview";
import { StylePicker } from "./StylePicker";

function ArtworkAllowance() {
  const { plan } = useHousehold().family;
  const { remainingCount, maximum } = useMonthlyAllowance("artworks");
  return (
    <Text variant="caption" color="secondary" align="center">
      {remainingCount > 0
        ? `${remainingCount} of ${maximum} artworks left this month`
        : describeReachedLimit("artworks", plan)}
    </Text>
  );
}

export function ArtworkScreen({ navigation, route }: ScreenProps<"Artwork">) {
  const { photoId } = route.params;
  const photo = useRecord(photoCollection, photoId);
  const { draft, creation, confirmation } = useArtwork(photoId);
  const [style, setStyle] = useState<ArtworkStyle>(ARTWORK_STYLES[0]);

  async function keepArtwork(artworkDraft: Draft) {
    await confirmation.mutateAsync(artworkDraft);
    showToast("Added to the album");
    if (navigation.isFocused()) navigation.popTo("Album");
  }

  if (draft) return <ArtworkReview draft={draft} onKeep={keepArtwork} />;
  if (!photo) return <MissingRecordScreen noun="photo" />;
  if (creation.isPending) return <ArtworkProgress photo={photo} style={style} />;

  const footer = (
    <>
      <ArtworkAllowance />
      <OnlineButton label="Create artwork" icon="color-palette" onPress={() => creation.mutateAsync(style)} />
    </>
  );
  return (
    <Screen title="Pick a style" isFullWidth footer={footer}>
      <FittedImage path={photo.storagePath} label="Your photo" />
      <StylePicker photo={photo} value={style} onChange={setStyle} />
    </Screen>
  );
}
