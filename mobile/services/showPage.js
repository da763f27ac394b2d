import { openBrowserAsync } from "expo-web-browser";

/** Opens a page whose url is on its way. Android resolves at once, and iOS when it closes. */
export const showPage = async url => openBrowserAsync(await url);
