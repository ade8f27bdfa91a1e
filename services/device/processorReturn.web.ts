/** A framed page has no link to return by: it posts a message to its parent. */
export const PROCESSOR_RETURN_URL = undefined;
