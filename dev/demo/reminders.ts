import type { DemoFamily } from "./demoFamily";

export async function seedReminders(_demo: DemoFamily): Promise<void> {}
