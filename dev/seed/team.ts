import { signUp } from "./accounts";
import { TEST_LOGINS } from "./logins";
import type { Sample } from "./sample";

/** An editor who has joined, and an invitation that is still open. */
export async function seedTeam({ server, owner, pageId }: Sample): Promise<void> {
  for (const email of [TEST_LOGINS.editor.email, "studio-help@example.com"]) {
    await owner.api.inviteMember({ params: { id: pageId }, body: { email, role: "editor" } });
  }
  const editor = await signUp(server, TEST_LOGINS.editor);
  await editor.api.listPages();
}
