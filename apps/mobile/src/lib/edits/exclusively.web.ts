/** Tabs take turns. Browsers offer locks only over https and on localhost. */
export async function exclusively(name: string, work: () => Promise<void>): Promise<void> {
  await (window.isSecureContext ? navigator.locks.request(`fingerpost.${name}`, work) : work());
}
