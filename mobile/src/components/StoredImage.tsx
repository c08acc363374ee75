import { createThemedStyles, Icon } from "@wrenhouse/ui";
import { Image, type ImageContentFit } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useDevice } from "../hooks/useDevice";
import { useIsOnline, useSyncEngine } from "../hooks/useSyncEngine";
import { LoadingView } from "./EmptyView";

interface Props {
  /** A record's image path, or its thumbnail path. */
  path: string;
  label: string;
  contentFit?: ImageContentFit;
  /** Shows a spinner until the image arrives. */
  showsProgress?: boolean;
  style: StyleProp<ViewStyle>;
}

/** An image from the family's server, fetched with the member's token. */
export function StoredImage({ path, label, contentFit = "cover", showsProgress, style }: Props) {
  const styles = useStyles();
  const { serverUrl } = useDevice();
  const { token } = useSyncEngine().identity;
  const source = useMemo(
    () => ({ uri: serverUrl + path, headers: { authorization: `Bearer ${token}` } }),
    [serverUrl, path, token],
  );
  // A failed image is requested again when the path or the connection changes.
  const attemptKey = `${path} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (failedAttemptKey !== undefined && failedAttemptKey !== attemptKey) setFailedAttemptKey(undefined);
  const hasFailed = failedAttemptKey === attemptKey;
  const [loadedPath, setLoadedPath] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {showsProgress && !hasFailed && loadedPath !== path && <LoadingView />}
      {hasFailed ? (
        <View accessible role="img" aria-label={`${label}, not loaded`}>
          <Icon name="cloud-offline-outline" color="secondary" />
        </View>
      ) : (
        <Image
          source={source}
          recyclingKey={path}
          accessible
          accessibilityLabel={label}
          contentFit={contentFit}
          onLoad={showsProgress ? () => setLoadedPath(path) : undefined}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.fill },
}));
