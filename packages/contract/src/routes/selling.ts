import { defineRoutes } from "../route";

export const sellingRoutes = defineRoutes({});
