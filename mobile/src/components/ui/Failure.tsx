import type { ReactElement } from 'react';

import { Notice } from './Notice';

type Props = { of: { error: Error | null } };

export function Failure({ of: { error } }: Props): ReactElement | null {
  return error && <Notice text={error.message} />;
}
