import type { Module } from "../module";

export const mailModule: Module = {};
