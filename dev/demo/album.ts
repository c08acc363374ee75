import type { DemoFamily } from "./demoFamily";

export async function seedAlbum(_demo: DemoFamily): Promise<void> {}
