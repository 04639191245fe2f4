/** The server that serves the web build is its API. */
export const serverAddress = window.location.origin;
