import { expect, test } from "vitest";

import { shapesOf } from "./shapes";

test.each([
  ["grid", "link link link link", "tile tile tile tile"],
  ["grid", "link link link", "tile tile row"],
  ["grid", "link heading link photo form", "row row tile tile row"],
  ["list", "link link", "row row"],
  ["cards", "link link", "card card"],
])("the %s layout lays out %s as %s", (layout, types, shapes) => {
  const blocks = types.split(" ").map((type) => ({ type }));
  expect(shapesOf({ layout, blocks } as never).join(" ")).toBe(shapes);
});
