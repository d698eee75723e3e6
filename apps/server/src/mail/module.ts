import type { Module } from "../module";
import { sendMail } from "./queue";

export const mailModule: Module = { jobs: [sendMail] };
