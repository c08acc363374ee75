import { formatTime, getWallTime, toInstant } from "@wrenhouse/domain";
import { useDevice } from "../hooks/useDevice";
import { useHousehold } from "../hooks/useHousehold";
import { useNow } from "../hooks/useNow";
import { Notice } from "./Notice";

/** Shown only while the phone's clock differs from the clock at home. */
export function HomeTimeNotice() {
  const { family } = useHousehold();
  const deviceTimeZone = useDevice().getRegionalSettings().timeZone;
  const now = toInstant(useNow());
  if (getWallTime(now, deviceTimeZone) === getWallTime(now, family.timeZone)) return null;
  return (
    <Notice
      tone="neutral"
      icon="globe-outline"
      message={`Times are home times. It's ${formatTime(now, family)} at home.`}
    />
  );
}
