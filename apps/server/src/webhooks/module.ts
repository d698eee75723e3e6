import type { Module } from "../module";

export const webhooksModule: Module = {};
