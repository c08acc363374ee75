import type { DemoFamily } from "./demoFamily";

export async function seedChores(_demo: DemoFamily): Promise<void> {}
