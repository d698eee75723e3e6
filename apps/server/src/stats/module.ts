import type { Module } from "../module";

export const statsModule: Module = {};
