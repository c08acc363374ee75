import type { DemoFamily } from "./demoFamily";

export async function seedNotes(_demo: DemoFamily): Promise<void> {}
