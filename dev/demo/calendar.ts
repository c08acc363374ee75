import type { DemoFamily } from "./demoFamily";

export async function seedCalendar(_demo: DemoFamily): Promise<void> {}
