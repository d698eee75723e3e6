import type { Sample } from "./sample";

export async function seedContacts(_sample: Sample): Promise<void> {}
