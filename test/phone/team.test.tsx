import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { currentPath, launchApp } from "./support/app";

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole("button", { name }));

async function storeWithPage() {
  const store = createStore();
  const owner = store.signUp();
  const { id } = await owner.api.createPage({ body: { title: "Studio", slug: "studio" } });
  return { store, owner, id };
}

test("an owner invites someone, resends, changes their role and revokes", async () => {
  const { store, owner, id } = await storeWithPage();
  await launchApp(store, { account: owner, at: `/pages/${id}/team` });
  await press("Invite someone");
  fireEvent.changeText(screen.getByLabelText("E-mail address"), " Help@Example.com");
  await press("Send invitation");
  await screen.findByText("Editor · Invited");

  await press("Manage help@example.com");
  await press("Resend invitation");
  await screen.findByText("Invitation sent again");
  await press("Manage help@example.com");
  await press(/Make owner/);
  await screen.findByText("Owner · Invited");

  await press("Manage help@example.com");
  await press("Revoke invitation");
  await screen.findByText("Revoke invitation?");
  await press("Revoke invitation");
  expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
});

test("an editor who opens Team's address lands in the Editor", async () => {
  const { store, id } = await storeWithPage();
  const editor = store.signUp();
  store.pages.get(id)!.members.set(editor.user.id, "editor");
  await launchApp(store, { account: editor, at: `/pages/${id}/team` });
  await waitFor(() => expect(currentPath()).toBe(`/pages/${id}`));
  expect(store.calls.map(({ name }) => name)).not.toContain("getTeam");
});
