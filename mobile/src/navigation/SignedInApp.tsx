import type { ReactElement } from 'react';

import { RootStack } from './RootStack';
import { Celebrations } from '../components/progress/Celebrations';
import { Background } from '../components/shell/Background';
import { Screen } from '../components/ui/Screen';
import { Unloaded } from '../components/ui/Unloaded';
import { useProfile } from '../hooks/accounts/useProfile';

export function SignedInApp(): ReactElement {
  const profile = useProfile();
  if (!profile.data)
    return (
      <Screen untitled>
        <Unloaded query={profile} />
      </Screen>
    );
  return (
    <>
      <RootStack user={profile.data} />
      <Background />
      <Celebrations level={profile.data.level} />
    </>
  );
}
