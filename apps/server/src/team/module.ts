import type { Module } from "../module";

export const teamModule: Module = {};
