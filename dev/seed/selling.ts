import type { Sample } from "./sample";

export async function seedSelling(_sample: Sample): Promise<void> {}
