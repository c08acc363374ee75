import { worker } from "workerpool";
import { encodeImage } from "../adapters/media/imageCodec";

worker({ encodeImage, warmUp: () => undefined });
