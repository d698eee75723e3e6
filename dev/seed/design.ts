import type { Sample } from "./sample";

export async function seedDesign(_sample: Sample): Promise<void> {}
