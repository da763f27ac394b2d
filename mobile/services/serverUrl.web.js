export const SERVER_URL = window.location.origin;
