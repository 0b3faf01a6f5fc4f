/** A browser keeps its token in an HttpOnly cookie. */
export const deviceToken = { read: async () => undefined, keep: async () => {} };
