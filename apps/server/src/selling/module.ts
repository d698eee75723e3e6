import type { Module } from "../module";

export const sellingModule: Module = {};
