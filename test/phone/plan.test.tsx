import { screen, userEvent } from "@testing-library/react-native";

import { createStore } from "../store/core/store";
import { launchApp } from "./support/app";

it("compares the plans, and says that they can't be bought, in a build with no billing", async () => {
  const store = createStore();
  await launchApp(store, { account: store.signUp(), at: "/plan" });
  expect(await screen.findByText(/Plans can't be bought here/)).toBeOnTheScreen();
  expect(screen.getByText("25 pages")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Get / })).toBeNull();
});

it("buys in the account's name, and takes the plan from the server's answer", async () => {
  const store = createStore();
  const account = store.signUp();
  const offer = { productId: "fingerpost.pro.monthly", price: "€4.99", period: "month" };
  const receipt = { store: "google", receipt: "token" };
  const billing = {
    getOffers: async () => [offer],
    purchase: jest.fn(async () => receipt),
    restore: async () => [],
  };
  store.handlers.submitReceipt = jest.fn(({ user }) => Object.assign(user, { plan: "pro" }));
  await launchApp(store, { account, at: "/plan", services: { billing } });

  expect(await screen.findByText("€4.99 a month")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("button", { name: "Get Pro" }));
  expect(await screen.findAllByText("You're on Pro")).not.toHaveLength(0);
  expect(billing.purchase).toHaveBeenCalledWith(offer, account.user.id);
  expect(store.handlers.submitReceipt).toHaveBeenCalledWith(
    expect.objectContaining({ body: receipt }),
  );
});
