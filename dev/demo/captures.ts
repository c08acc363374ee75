import { addDays, formatDay } from "@wrenhouse/domain";
import { buildImageForm, drawPage } from "../pageImages";
import type { DemoFamily } from "./demoFamily";

const TILT_DEGREES = -2;

export async function seedCaptures({ clients, today }: DemoFamily): Promise<void> {
  const flyer = await drawPage(
    [
      { text: "Oakwood Elementary PTA", y: 110 },
      { text: "Family Bingo Night", y: 230, size: 72 },
      { text: `${formatDay(addDays(today, 15), "en-US", "long")}, 6 to 8 pm`, y: 330 },
      { text: "in the school cafeteria", y: 410 },
      { text: `Order pizza by ${formatDay(addDays(today, 9), "en-US", "monthAndDay")}`, y: 560 },
    ],
    TILT_DEGREES,
  );
  // The status is ignored, so that the demo also starts on a machine where OCR does not run.
  await clients.dana.send("POST", "/ai/photo", buildImageForm(flyer));
}
