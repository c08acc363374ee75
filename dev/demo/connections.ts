import type { DemoFamily } from "./demoFamily";

export async function seedConnections(_demo: DemoFamily): Promise<void> {}
