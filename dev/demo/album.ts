import type { Draft } from "@wrenhouse/domain";
import { buildImageForm } from "../pageImages";
import { drawScene, type SceneName } from "../pictures/scenes";
import type { RestClient } from "../restClient";
import type { DemoFamily } from "./demoFamily";

export async function seedAlbum({ clients, context, getInstant }: DemoFamily): Promise<void> {
  async function addPhoto(client: RestClient, sceneName: SceneName, dayOffset: number): Promise<string> {
    const { id } = await client.post("/photos", buildImageForm(await drawScene(sceneName)));
    // The API has no way to backdate a photo.
    context.database
      .prepare("UPDATE photos SET created_at = ? WHERE id = ?")
      .run(getInstant(dayOffset, "16:20"), id);
    return id;
  }

  await addPhoto(clients.alex, "mountains", -36);
  await addPhoto(clients.alex, "camping", -35);
  await addPhoto(clients.dana, "sailing", -34);
  const sunflowersId = await addPhoto(clients.mia, "sunflowers", -5);
  await addPhoto(clients.alex, "kite", -4);
  await addPhoto(clients.dana, "birthday", -2);
  await addPhoto(clients.dana, "friends", -1);

  const { drafts } = await clients.dana.post<{ drafts: Draft[] }>("/ai/artwork", {
    photoId: sunflowersId,
    style: "oil",
  });
  for (const { id } of drafts) await clients.dana.post(`/drafts/${id}/confirm`);
}
