import type { Module } from "../module";

export const contactsModule: Module = {};
