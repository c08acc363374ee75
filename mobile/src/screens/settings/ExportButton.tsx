import { Text } from "@wrenhouse/ui";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { Column, Row } from "../../components/layout";
import { OnlineButton } from "../../components/OnlineButton";
import { useDownload } from "../../hooks/useDownload";
import { useHousehold } from "../../hooks/useHousehold";

const MEGABYTE = 1_000_000;

/** The server streams the zip as it builds it, so there is no total to show. */
function ExportProgress({ megabyteCount, onCancel }: { megabyteCount: number; onCancel: () => void }) {
  const { locale } = useHousehold().family;
  // A phone that locks suspends the app, and the download with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Row>
      <Column isFlexible>
        <Text variant="label">
          {megabyteCount === 0
            ? "Preparing your export…"
            : `${megabyteCount.toLocaleString(locale)} MB downloaded`}
        </Text>
        <Text variant="caption" color="secondary">
          Keep this screen open.
        </Text>
      </Column>
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </Row>
  );
}

export function ExportButton() {
  const { downloadFile, cancelDownload } = useDownload();
  /** Null while no export runs. */
  const [megabyteCount, setMegabyteCount] = useState<number | null>(null);

  async function downloadExport() {
    setMegabyteCount(0);
    try {
      await downloadFile({
        path: "/export",
        fileName: "wrenhouse-export.zip",
        mimeType: "application/zip",
        onProgress: (receivedByteCount) => setMegabyteCount(Math.ceil(receivedByteCount / MEGABYTE)),
      });
    } finally {
      setMegabyteCount(null);
    }
  }

  return (
    <>
      <OnlineButton label="Export everything" icon="download-outline" onPress={downloadExport} />
      {megabyteCount !== null && <ExportProgress megabyteCount={megabyteCount} onCancel={cancelDownload} />}
    </>
  );
}
