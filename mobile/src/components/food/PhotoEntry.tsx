import { MAX_PICTURE_BYTES } from '@fitness/domain/schemas/fields';
import { useState, type ReactElement } from 'react';

import type { EntryProps } from './entryProps';
import { FoodForm } from './FoodForm';
import { useServiceInfo } from '../../hooks/accounts/useProfile';
import { useEstimate, useFoodActions } from '../../hooks/food/useFood';
import { useJustShifted } from '../../hooks/useJustShifted';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { t } from '../../i18n';
import { ModelNotice } from '../coach/ModelNotice';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { Notice } from '../ui/Notice';

export function PhotoEntry({ meal, onDraft, onDone }: EntryProps): ReactElement {
  const { add } = useFoodActions();
  const estimate = useEstimate();
  const photo = usePictureUpload((body) => {
    if (body.length > MAX_PICTURE_BYTES)
      throw new Error(t('food.photoTooLarge', { limit: MAX_PICTURE_BYTES / 2 ** 20 }));
    return estimate.mutateAsync({ body });
  });
  const [step, setStep] = useState(0);
  const lacksModel = useServiceInfo().data?.hasModel === false;
  const items = lacksModel ? [] : estimate.data?.items;
  const justMoved = useJustShifted(items?.map((_, index) => ({ id: String(index) })).slice(step));

  if (!items) {
    return (
      <ModelNotice>
        <Button
          label={t('food.takePhoto')}
          busy={estimate.isPending}
          onPress={() => photo.mutate('camera')}
        />
        <Button
          look="soft"
          label={t('common.choosePicture')}
          disabled={estimate.isPending}
          onPress={() => photo.mutate()}
        />
        <Failure of={photo} />
      </ModelNotice>
    );
  }

  const food = items[step];
  const next = (): void => (step + 1 < items.length ? setStep(step + 1) : onDone());
  return (
    <>
      <Notice
        accent="blue"
        icon="information-circle"
        text={
          food
            ? t('food.estimate', { step: step + 1, total: items.length })
            : t(lacksModel ? 'food.noModel' : 'food.noFoods')
        }
      />
      <FoodForm
        key={step}
        food={food}
        unconfirmed={Boolean(food)}
        disabled={justMoved}
        onDraft={onDraft}
        onSave={(values) => add({ ...values, meal, method: food ? 'photo' : 'manual', productCode: null })}
        onSaved={next}
      />
      {food && <Button look="plain" label={t('food.skip')} disabled={justMoved} onPress={next} />}
    </>
  );
}
