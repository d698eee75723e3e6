import { defineRoutes } from "../route";

export const assistRoutes = defineRoutes({});
