import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Standalone } from '@/components/layout/Standalone';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Pending';
import { profileQuery } from '@/src/state/profile';
import { signOut } from '@/src/state/session';

/** For a session whose stored profile was damaged or lost. */
export function LoadingProfileScreen(): ReactNode {
  const { error, refetch } = useQuery(profileQuery);
  return (
    <Standalone>
      <Pending what="your account" error={error} retry={() => void refetch()} />
      {error && <Button kind="secondary" label="Sign out" onPress={() => void signOut()} />}
    </Standalone>
  );
}
