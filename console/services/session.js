import { createSavedStore } from "./savedStore";

/** The operator's `name`, `access_token` and `refresh_token`, or null. */
export const useSession = createSavedStore("towtruck.console.session");
