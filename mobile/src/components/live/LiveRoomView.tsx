import { MAX_LIVE_TEXT } from '@fitness/domain/rules/liveRoom';
import type { LiveSession } from '@fitness/domain/schemas/live';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedTimer } from './PinnedTimer';
import { QuestionBubble } from './QuestionBubble';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useLiveRoom } from '../../hooks/live/useLive';
import { t } from '../../i18n';
import { formatSeconds } from '../../i18n/dates';
import { space } from '../../theme/tokens';
import { Blank } from '../ui/Blank';
import { Bubble } from '../ui/Bubble';
import { Conversation } from '../ui/Conversation';
import { Headline } from '../ui/Headline';
import { MenuChip } from '../ui/MenuChip';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Segments } from '../ui/Segments';
import { Spinner } from '../ui/Spinner';

type Props = { session: LiveSession };

const VIEWS = ['chat', 'questions'] as const;
const TIMER_SECONDS = ['30', '45', '60', '120', '300', '600'];

export function LiveRoomView({ session: { title, channel, hostId } }: Props): ReactElement {
  const { room, status, reason, clockOffset, send } = useLiveRoom(channel);
  const isHost = useAccount().userId === hostId;
  const [view, setView] = useState<(typeof VIEWS)[number]>('chat');
  if (status === 'refused') return <Blank icon="radio-outline" title={title} help={reason} />;
  if (status === 'connecting') return <Spinner />;

  const isChat = view === 'chat';
  const unanswered = room.questions.filter(({ answer }) => answer === null).length;
  const questions = [...room.questions].sort((a, b) => b.votes - a.votes);
  return (
    <>
      <View style={styles.pinned}>
        <Headline
          icon="radio"
          accent="red"
          title={title}
          note={status === 'open' ? t('live.present', { count: room.present }) : t('live.reconnecting')}
        >
          {room.timer && <PinnedTimer key={room.timer.endsAt} timer={room.timer} clockOffset={clockOffset} />}
        </Headline>
        {isHost && (
          <Row>
            <MenuChip
              label={t('live.timer')}
              title={t('live.timer')}
              values={TIMER_SECONDS}
              value={undefined}
              labelOf={(seconds) => formatSeconds(Number(seconds))}
              onChange={(seconds) => send({ type: 'timer_start', seconds: Number(seconds) })}
            />
          </Row>
        )}
        <Segments
          values={VIEWS}
          value={view}
          labelOf={(value) =>
            t(`live.views.${value}`) + (value === 'questions' && unanswered > 0 ? ` (${unanswered})` : '')
          }
          onChange={setView}
        />
      </View>
      <Conversation
        label={t(isChat ? 'coach.message' : 'live.question')}
        maxLength={MAX_LIVE_TEXT}
        opensAt={isChat ? 'end' : 'start'}
        busy={status === 'offline'}
        note={
          status === 'offline' && <Notice accent="grey" icon="cloud-offline" text={t('common.offline')} />
        }
        onSend={(text) => send({ type: isChat ? 'chat' : 'question', text })}
      >
        {(isChat ? room.messages : questions).length === 0 && (
          <Blank icon="chatbubbles-outline" title={t('live.quiet')} />
        )}
        {isChat
          ? room.messages.map((said) => (
              <Bubble
                key={said.id}
                look={said.isHost ? 'host' : 'other'}
                author={said.isHost ? t('live.host', { name: said.name }) : said.name}
                text={said.text}
              />
            ))
          : questions.map((question) => (
              <QuestionBubble
                key={question.id}
                question={question}
                send={isHost ? send : undefined}
                offline={status === 'offline'}
              />
            ))}
      </Conversation>
    </>
  );
}

const styles = StyleSheet.create({ pinned: { padding: space.lg, paddingBottom: space.xs, gap: space.sm } });
