import type { Handlers } from "./core/state";

export const handlers: Handlers = {
  getPlanNotice: () => ({ notice: null }),
};
