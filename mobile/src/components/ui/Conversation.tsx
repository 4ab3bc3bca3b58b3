import { useHeaderHeight } from '@react-navigation/elements';
import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { Dock } from './Dock';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { t } from '../../i18n';
import { colors, space } from '../../theme/tokens';

type Props = PropsWithChildren<{
  label: string;
  maxLength: number;
  /** A list that opens at its end follows new messages, until the reader scrolls back. */
  opensAt: 'start' | 'end';
  note?: ReactNode;
  busy?: boolean;
  /** Resolves to whether it was sent. If not, the text stays in the field. */
  onSend: (text: string) => boolean | Promise<boolean>;
}>;

const NEAR_END = 48;

/** Messages above a field to write in. */
export function Conversation({
  label,
  maxLength,
  opensAt,
  note,
  busy,
  onSend,
  children,
}: Props): ReactElement {
  const [text, setText] = useState('');
  const list = useRef<ScrollView>(null);
  const position = useRef({ offset: 0, following: opensAt === 'end' });
  useEffect(() => {
    position.current = { offset: 0, following: opensAt === 'end' };
    if (opensAt === 'end') list.current?.scrollToEnd({ animated: false });
    else list.current?.scrollTo({ y: 0, animated: false });
  }, [opensAt]);

  const follow = (): void => {
    if (position.current.following) list.current?.scrollToEnd({ animated: false });
  };
  const noteScroll = ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    // In a busy room the end moves away before the event comes, so only scrolling back stops the following.
    const keptOn = position.current.following && y >= position.current.offset;
    const isAtEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
    position.current = { offset: y, following: opensAt === 'end' && (keptOn || isAtEnd) };
  };
  const submit = async (): Promise<void> => {
    if (text.trim() === '' || busy) return;
    position.current.following = true;
    if (!(await onSend(text))) return;
    setText((typed) => (typed === text ? '' : typed));
    // A full chat drops a line for each that it gains, so its size may not change.
    if (opensAt === 'end') follow();
  };
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.fill}>
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={follow}
        onLayout={follow}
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
              enterKeyHint="send"
              blurOnSubmit={false}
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
