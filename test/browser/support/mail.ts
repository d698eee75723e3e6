import { expect } from "@playwright/test";

type Mail = { to: string; subject: string; text: string };

/** What the stand-in mailbox holds for an address, newest first. */
export async function mailTo(server: { url: string }, address: string): Promise<Mail[]> {
  const response = await fetch(`${server.url}/dev/mail?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Does `request`, and gives the 6-digit code that it caused to be sent to the address. */
export async function codeAfter(
  server: { url: string },
  address: string,
  request: () => Promise<unknown>,
) {
  const codes = async () =>
    (await mailTo(server, address)).flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  const earlier = (await codes()).length;
  await request();
  await expect.poll(async () => (await codes()).length).toBeGreaterThan(earlier);
  return (await codes())[0]!;
}
