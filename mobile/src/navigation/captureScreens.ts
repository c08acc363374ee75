import type { CaptureIntent } from "@wrenhouse/domain";
import { CaptureScreen } from "../screens/capture/CaptureScreen";
import { PhotoReviewScreen } from "../screens/review/PhotoReviewScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type CaptureRouteParams = {
  Capture: { intent?: CaptureIntent } | undefined;
  PhotoReview: { captureId: string };
};

export const captureScreens: ScreenRegistry<CaptureRouteParams> = {
  Capture: { getComponent: () => CaptureScreen },
  PhotoReview: { getComponent: () => PhotoReviewScreen },
};
