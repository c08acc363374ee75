import { worker } from "workerpool";
import { compactDatabase } from "../models/compaction";

worker({ compactDatabase });
