import { createListeners } from "./listeners.js";

const contacts = createListeners();

/** Hears true when the server answers, and false when it was asked and did not. */
export const onContact = contacts.add;
export const noteContact = contacts.call;
