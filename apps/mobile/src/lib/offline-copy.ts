/** An installed app is on the phone already. */
export function keepOfflineCopy(): void {}
