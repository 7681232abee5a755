/** The app's own HTTP. It sends no cookies, streams the body and honours `signal`. */
export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;
