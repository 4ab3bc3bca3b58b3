import { MAX_LIVE_TEXT, type Question } from '@fitness/domain/rules/liveRoom';
import { useState, type ReactElement } from 'react';

import type { LiveRoom } from '../../hooks/live/useLive';
import { t } from '../../i18n';
import { Bubble } from '../ui/Bubble';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PromptSheet } from '../ui/PromptSheet';
import { Row } from '../ui/Row';

type Props = { question: Question; send?: LiveRoom['send']; offline: boolean };

/** Only the host is given `send`. */
export function QuestionBubble({
  question: { id, name, text, votes, answer },
  send,
  offline,
}: Props): ReactElement {
  const [answering, setAnswering] = useState(false);
  return (
    <Bubble look="other" author={`${name} · ${t('live.votes', { count: votes })}`} text={text}>
      {answer !== null && <Notice accent="amber" icon="return-down-forward" text={answer} />}
      {send && (
        <Row>
          <Button
            look="soft"
            label={t('live.upvote')}
            disabled={offline}
            onPress={() => send({ type: 'upvote', id })}
          />
          <Button
            look="soft"
            label={t('live.answer')}
            disabled={offline}
            onPress={() => setAnswering(true)}
          />
        </Row>
      )}
      {answering && (
        <PromptSheet
          title={text}
          label={t('live.answerLabel')}
          action={t('coach.send')}
          maxLength={MAX_LIVE_TEXT}
          onSubmit={async (reply) => setAnswering(!(await send?.({ type: 'answer', id, text: reply })))}
          onClose={() => setAnswering(false)}
        >
          {offline && <Notice accent="grey" icon="cloud-offline" text={t('common.offline')} />}
        </PromptSheet>
      )}
    </Bubble>
  );
}
