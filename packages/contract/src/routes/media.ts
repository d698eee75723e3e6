import { defineRoutes } from "../route";

export const mediaRoutes = defineRoutes({});
