const configured = process.env.EXPO_PUBLIC_API_URL ?? '';

// Passwords and children's records never leave a released app in the clear.
if (!__DEV__ && !configured.startsWith('https://')) {
  throw new Error(
    'Build the app with EXPO_PUBLIC_API_URL set to the https:// address of its server.',
  );
}

export const serverAddress = configured.replace(/\/$/, '');
