import { buildImageForm } from "../../../dev/pageImages";
import { addPhoto, drawStrip } from "../support/album";
import { setUpServer } from "../support/setUpServer";

const server = setUpServer({ settings: { DEFAULT_PLAN: "premium" } });
let parent;
let adult;
beforeEach(async () => {
  parent = await server.createFamily();
  adult = await server.joinFamily(parent, "adult", "Alex");
});

function deleteAccountDuringImageWrite(client) {
  const { mediaFiles } = server.context.adapters;
  const { writeImage } = mediaFiles;
  mediaFiles.writeImage = async (...parameters) => {
    await client.delete("/me");
    await writeImage(...parameters);
  };
}

test("an upload that is running when its account is deleted adds no photo", async () => {
  deleteAccountDuringImageWrite(adult);
  await adult.send("POST", "/photos", buildImageForm(await drawStrip()));
  expect(await parent.list("/photos")).toEqual([]);
});

test("an artwork that is being painted when its account is deleted leaves no draft", async () => {
  const photo = await addPhoto(adult);
  deleteAccountDuringImageWrite(adult);
  await adult.send("POST", "/ai/artwork", { photoId: photo.id, style: "sketch" });
  expect(await parent.list("/drafts")).toEqual([]);
});
