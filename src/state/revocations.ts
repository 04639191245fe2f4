import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { revokeByHash } from '@/src/services/auth-api';

import { stored } from './stored';

/** Sessions that ended here, until the server confirms it. A token's hash can end one, never open it. */
export const useRevocations = stored<{ tokenHashes: string[] }>('revocations', { tokenHashes: [] });

export async function queueRevocation(token: string): Promise<void> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  useRevocations.setState(({ tokenHashes }) => ({ tokenHashes: [...tokenHashes, hash] }));
}

export async function sendRevocation(hash: string): Promise<null> {
  await revokeByHash(hash);
  useRevocations.setState(({ tokenHashes }) => ({
    tokenHashes: tokenHashes.filter((held) => held !== hash),
  }));
  return null;
}
