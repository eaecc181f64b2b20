export const DEFAULT_BUNDLER_PORT = 8081;

/** The API and the stand-in app listen on the ports after the bundler's. */
export const getPorts = bundlerPort => ({
  bundler: Number(bundlerPort),
  api: Number(bundlerPort) + 1,
  standIn: Number(bundlerPort) + 2,
});
