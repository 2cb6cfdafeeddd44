/** The server that serves the page serves its API too. */
export const apiAddress = window.location.origin;
