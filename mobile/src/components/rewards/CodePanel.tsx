import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { useReveal } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { colors, radius, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { id: string };

const PARTS = ['code', 'pin', 'link'] as const;

/** The code lives only in this component, and goes when it does. */
export function CodePanel({ id }: Props): ReactElement {
  const reveal = useReveal();
  const secret = reveal.data;
  const copy = (text: string): Promise<void> =>
    setStringAsync(text).then((copied) => void (copied && announce('success', t('wallet.copied'))));

  if (!secret) {
    return (
      <>
        <Failure of={reveal} />
        <Button
          label={t('wallet.showCode')}
          busy={reveal.isPending}
          onPress={() => reveal.mutate({ params: { id } })}
        />
      </>
    );
  }
  return (
    <>
      {PARTS.map((part) => {
        const [text, what] = [secret[part], t(`wallet.secrets.${part}`)];
        return (
          text && (
            <Row key={part} style={styles.secret}>
              <View style={styles.lines}>
                <Text variant="caption" color={colors.muted}>
                  {what}
                </Text>
                <Text variant="title" selectable style={styles.code}>
                  {text}
                </Text>
              </View>
              <IconButton
                icon="copy-outline"
                label={t('wallet.copy', { what })}
                ground={colors.inset}
                onPress={() => copy(text)}
              />
            </Row>
          )
        );
      })}
      {secret.link && (
        <Button look="soft" label={t('wallet.open')} onPress={() => Linking.openURL(secret.link ?? '')} />
      )}
      <Button look="plain" label={t('wallet.hideCode')} onPress={reveal.reset} />
    </>
  );
}

const styles = StyleSheet.create({
  secret: {
    backgroundColor: colors.inset,
    borderRadius: radius.button,
    padding: space.sm,
    paddingLeft: space.md,
  },
  lines: { flex: 1 },
  // Tells 0 from O, and 1 from l.
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
