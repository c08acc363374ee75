import type { DemoFamily } from "./demoFamily";

export async function seedInbox(_demo: DemoFamily): Promise<void> {}
