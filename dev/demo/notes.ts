import type { DemoFamily } from "./demoFamily";

const NOTES = [
  { text: "Sam's locker code is 4417", tags: ["school"] },
  { text: "The guest wifi password is quiet-heron-58", tags: ["house"] },
  { text: "The water shut-off valve is behind the dryer", tags: ["house"] },
  { text: "Mia wears size 1 shoes and size 7 tops", tags: ["sizes"] },
  { text: "Biscuit's vet is Dr. Lindqvist, 555-0119", tags: ["health", "pets"] },
];

export async function seedNotes({ clients }: DemoFamily): Promise<void> {
  for (const note of NOTES) await clients.dana.post("/notes", note);
  await clients.mia.post("/notes", { text: "Ava likes horses and purple things" });
}
