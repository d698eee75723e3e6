import { accountRoutes } from "./routes/accounts";
import { assistRoutes } from "./routes/assist";
import { contactRoutes } from "./routes/contacts";
import { mediaRoutes } from "./routes/media";
import { pageRoutes } from "./routes/pages";
import { planRoutes } from "./routes/plans";
import { sellingRoutes } from "./routes/selling";
import { statsRoutes } from "./routes/stats";
import { teamRoutes } from "./routes/team";
import { visitRoutes } from "./routes/visits";

/** Every API route. It types the handlers and the client, and makes the OpenAPI document. */
export const routes = {
  ...accountRoutes,
  ...assistRoutes,
  ...contactRoutes,
  ...mediaRoutes,
  ...pageRoutes,
  ...planRoutes,
  ...sellingRoutes,
  ...statsRoutes,
  ...teamRoutes,
  ...visitRoutes,
};

export type RouteName = keyof typeof routes;
