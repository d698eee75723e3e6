import type { Module } from "../module";

export const accountsModule: Module = {};
