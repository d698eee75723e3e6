import type { Module } from "../module";

export const plansModule: Module = {};
