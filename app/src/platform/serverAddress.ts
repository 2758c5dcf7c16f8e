const address = process.env.EXPO_PUBLIC_SERVER_URL;
if (!address)
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the server’s address when you build the phone app.');

export const serverAddress = new URL(address).origin;
