import { z } from "zod";
import { isAdult, type Member } from "../family";
import { defineCollection, type RecordOf } from "../records";
import type { ArtworkStyle } from "./artwork";

interface PhotoState {
  kind: "photo" | "artwork";
  storagePath: string;
  thumbPath: string;
  width: number;
  height: number;
  /** Of the image and its thumbnail together. */
  byteSize: number;
  /** Null once that member has left the family. */
  uploadedBy: string | null;
  /** The photo that an artwork was made from, while that photo exists. */
  parentPhotoId: string | null;
  style: ArtworkStyle | null;
  /** True for an artwork from an image server, and false for one in a built-in style. */
  isGenerated: boolean;
}

/** An item of the album. Clients write none of its fields. */
export const photoCollection = defineCollection({
  name: "photos",
  entity: "photo",
  draftKind: "artwork",
  isWritableByChildren: true,
  fieldsSchema: z.custom<object>(),
  getInitialState: ({ memberId }): PhotoState => ({
    kind: "photo",
    storagePath: "",
    thumbPath: "",
    width: 0,
    height: 0,
    byteSize: 0,
    uploadedBy: memberId,
    parentPhotoId: null,
    style: null,
    isGenerated: false,
  }),
});
export type Photo = RecordOf<typeof photoCollection>;

export type PhotoImage = Pick<Photo, "storagePath" | "thumbPath" | "width" | "height" | "byteSize">;

/** The payload of an artwork's draft. */
export type ArtworkFields = PhotoImage & { parentPhotoId: string; style: ArtworkStyle; isGenerated: boolean };

export function canDeletePhoto(member: Member, photo: Photo): boolean {
  return isAdult(member) || photo.uploadedBy === member.id;
}
