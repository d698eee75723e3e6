import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { type AppServices, ServicesContext } from "./lib/services";

const routes = require.context("./app", true, /\.tsx$/);

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
