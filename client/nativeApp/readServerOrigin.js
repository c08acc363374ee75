/**
 * Returns the origin in WRENHOUSE_SERVER_URL, or undefined if it is unset, as it may be for a browser build. An address
 * that a release build could not use fails here, and not on the phone.
 */
exports.readServerOrigin = (environment) => {
  const address = environment.WRENHOUSE_SERVER_URL?.trim();
  if (!address) return undefined;
  const url = URL.parse(address);
  // Release builds block plain HTTP, and Socket.IO would read a path as its namespace.
  if (url?.protocol !== "https:" || url.pathname !== "/")
    throw new Error(`WRENHOUSE_SERVER_URL must be an https:// URL with no path, but is "${address}"`);
  return url.origin;
};
