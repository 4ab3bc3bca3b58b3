import { useHeaderHeight } from '@react-navigation/elements';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Dock } from './Dock';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { t } from '../../i18n';
import { colors, space } from '../../theme/tokens';

type Props = PropsWithChildren<{
  label: string;
  maxLength: number;
  /** The newest message's id. The list scrolls to its end when this changes. */
  newest: string | undefined;
  note?: ReactNode;
  busy?: boolean;
  /** Resolves to whether it was sent. If not, the text stays in the field. */
  onSend: (text: string) => boolean | Promise<boolean>;
}>;

/** Messages above a field to write in. */
export function Conversation({
  label,
  maxLength,
  newest,
  note,
  busy,
  onSend,
  children,
}: Props): ReactElement {
  const [text, setText] = useState('');
  const list = useRef<ScrollView>(null);
  useEffect(() => list.current?.scrollToEnd({ animated: false }), [newest, busy]);
  const submit = async (): Promise<void> => {
    if (text.trim() !== '' && !busy && (await onSend(text)))
      setText((typed) => (typed === text ? '' : typed));
  };
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.fill}>
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
      >
        {children}
      </ScrollView>
      <Dock>
        {note}
        <Row>
          <View style={styles.fill}>
            <Field
              hideLabel
              label={label}
              placeholder={label}
              maxLength={maxLength}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submit}
            />
          </View>
          <IconButton
            icon="send"
            label={t('coach.send')}
            ink={colors.onColor}
            ground={colors.brand}
            disabled={busy}
            onPress={submit}
          />
        </Row>
      </Dock>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, messages: { padding: space.lg, gap: space.md } });
