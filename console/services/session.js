import { createSavedStore } from "./store";

/** The operator's `name`, `access_token` and `refresh_token`, or null. */
export const session = createSavedStore("towtruck.console.session");
