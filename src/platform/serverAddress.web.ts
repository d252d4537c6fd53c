/** The web app talks only to the server that served it. */
export const serverAddress = window.location.origin;
