/** Empty on the web, where the server that served the app is the backend. */
const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/(\/api)?\/?$/, '');

export const API_URL = `${SERVER_URL}/api`;

/** The backend gives its own pictures as paths. */
export const absoluteUrl = (url: string) => (url.startsWith('/') ? SERVER_URL + url : url);
