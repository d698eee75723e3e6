import type { Sample } from "./sample";

export async function seedVisits(_sample: Sample): Promise<void> {}
