import { defineRoutes } from "../route";

export const visitRoutes = defineRoutes({});
