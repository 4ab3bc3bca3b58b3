import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen untitled>
        <Blank icon="warning-outline" title={t('common.crashed')} help={t('common.crashedHelp')}>
          <Button label={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
        </Blank>
      </Screen>
    );
  }
}
