import type { Module } from "../module";

export const publicPageModule: Module = {};
