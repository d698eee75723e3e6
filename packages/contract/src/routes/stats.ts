import { defineRoutes } from "../route";

export const statsRoutes = defineRoutes({});
