import { useEffect, type ReactElement } from 'react';

import { LevelWatch } from './LevelWatch';
import { loadScreensSoon } from './loadScreen';
import { RootStack } from './RootStack';
import { Background } from '../components/shell/Background';
import { Screen } from '../components/ui/Screen';
import { Unloaded } from '../components/ui/Unloaded';
import { useProfile } from '../hooks/accounts/useProfile';

export function SignedInApp(): ReactElement {
  const profile = useProfile();
  const isShown = profile.data !== undefined;
  useEffect(() => (isShown ? loadScreensSoon() : undefined), [isShown]);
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
      <LevelWatch level={profile.data.level} />
    </>
  );
}
