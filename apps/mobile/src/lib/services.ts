import type { httpTransport } from "@fingerpost/contract/http";
import { createContext } from "react";
import type { IdentityService } from "../features/auth/identity/service";
import type { Billing } from "../features/plan/billing";
import { useProvided } from "./provided";

/** What the entry point hands to the app. */
export type AppServices = {
  apiUrl: string;
  createTransport: typeof httpTransport;
  identity?: IdentityService;
  billing?: Billing;
};

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useProvided(ServicesContext, "The app's services");
}
