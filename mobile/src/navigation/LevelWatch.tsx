import { Suspense, useState, type ReactElement } from 'react';

import { screenNamed } from './loadScreen';

const LevelUpSheet = screenNamed('LevelUpSheet');

/** Celebrates a level reached while the app is open. */
export function LevelWatch({ level }: { level: number }): ReactElement {
  const [seen, setSeen] = useState(level);
  return (
    <Suspense>
      {level > seen && <LevelUpSheet from={seen} to={level} onClose={() => setSeen(level)} />}
    </Suspense>
  );
}
