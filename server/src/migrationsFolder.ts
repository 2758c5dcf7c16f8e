/** The same path holds from server/src/ and from the bundle in dist/server/. */
export const migrationsFolder = new URL('../migrations/', import.meta.url);
