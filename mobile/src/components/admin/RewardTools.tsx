import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RewardForm } from './RewardForm';
import { useCatalogChange, useOneReward } from '../../hooks/rewards/useOperator';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { t } from '../../i18n';
import { RewardArt } from '../rewards/RewardArt';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Row } from '../ui/Row';
import { Unloaded } from '../ui/Unloaded';

type Props = { id: string };

/** A stored reward's form, with what can be done to it besides. */
export function RewardTools({ id }: Props): ReactElement {
  const navigation = useNavigation();
  const query = useOneReward(id);
  const archive = useCatalogChange('PATCH /admin/rewards/:id');
  const upload = useCatalogChange('PUT /admin/rewards/:id/picture');
  const picture = usePictureUpload((body) => upload.mutateAsync({ params: { id }, body }));
  const reward = query.data;
  if (!reward) return <Unloaded query={query} />;
  return (
    <RewardForm reward={reward}>
      <Card>
        <RewardArt reward={reward} height={120} caption={t('admin.catalog.stock', { count: reward.stock })} />
        {reward.delivery === 'pool' && (
          <Button label={t('admin.codes.manage')} onPress={() => navigation.navigate('Codes', { id })} />
        )}
        <Row>
          <Button
            grow
            look="soft"
            label={t('common.choosePicture')}
            busy={upload.isPending}
            onPress={() => picture.mutate()}
          />
          <Button
            grow
            look="soft"
            label={t(reward.archived ? 'admin.catalog.unarchive' : 'admin.catalog.archive')}
            busy={archive.isPending}
            onPress={() => archive.mutate({ params: { id }, body: { archived: !reward.archived } })}
          />
        </Row>
        <Failure of={picture} />
        <Failure of={archive} />
      </Card>
    </RewardForm>
  );
}
