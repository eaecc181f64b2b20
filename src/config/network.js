const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '10.0.2.2'];

/** Validates EXPO_PUBLIC_API_URL. Plain HTTP would expose the session token outside this machine. */
export const parseApiUrl = value => {
  if (!value) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be set to the address of the server',
    );
  }
  const {protocol, hostname, href} = new URL(value.trim());
  if (protocol !== 'https:' && !LOCAL_HOSTNAMES.includes(hostname)) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https; got ${value}`);
  }
  return href.replace(/\/$/, '');
};
