import type { Module } from "../module";

export const browserAppModule: Module = {};
