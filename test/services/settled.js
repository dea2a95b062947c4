/** Resolves once every promise that is ready has run. */
export const settled = () => new Promise(resolve => setImmediate(resolve));
