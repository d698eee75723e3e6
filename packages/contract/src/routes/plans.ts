import { defineRoutes } from "../route";

export const planRoutes = defineRoutes({});
