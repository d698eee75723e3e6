import { defineRoutes } from "../route";

export const contactRoutes = defineRoutes({});
