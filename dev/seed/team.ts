import type { Sample } from "./sample";

export async function seedTeam(_sample: Sample): Promise<void> {}
