import type { Module } from "../module";

export const assistModule: Module = {};
