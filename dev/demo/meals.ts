import type { DemoFamily } from "./demoFamily";

export async function seedMeals(_demo: DemoFamily): Promise<void> {}
