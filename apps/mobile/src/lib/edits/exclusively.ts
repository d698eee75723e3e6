/** On a phone the app runs once, so there is nobody to wait for. */
export function exclusively(_name: string, work: () => Promise<void>): Promise<void> {
  return work();
}
