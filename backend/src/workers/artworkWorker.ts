import { worker } from "workerpool";
import { paintImage } from "../adapters/artwork/paintImage";

worker({ paintImage });
