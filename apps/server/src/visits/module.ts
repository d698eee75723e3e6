import type { Module } from "../module";

export const visitsModule: Module = {};
