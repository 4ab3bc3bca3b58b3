import { reportInput } from '@fitness/domain/schemas/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Blank } from '../../components/ui/Blank';
import { BoundField } from '../../components/ui/BoundField';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Failure';
import { Notice } from '../../components/ui/Notice';
import { SaveDock } from '../../components/ui/SaveDock';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { describeDevice, useAttachScreenshot, useSendReport } from '../../hooks/reports/useReports';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { t } from '../../i18n';

export function BugReportScreen(): ReactElement {
  const navigation = useNavigation();
  const report = useSendReport();
  const upload = useAttachScreenshot();
  const attach = (id: string, body: Uint8Array): void => upload.mutate({ params: { id }, body });
  const [screenshot, setScreenshot] = useState<Uint8Array>();
  const picture = usePictureUpload((bytes) =>
    report.data ? attach(report.data.id, bytes) : setScreenshot(bytes),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportInput),
    defaultValues: { text: '' },
  });
  const submit = handleSubmit(({ text }) =>
    report.mutate(text, { onSuccess: ({ id }) => screenshot && attach(id, screenshot) }),
  );

  if (report.isSuccess) {
    return (
      <Blank icon="heart-outline" title={t('reports.thanks')}>
        {upload.error && (
          <>
            <Notice text={t('reports.notAttached', { reason: upload.error.message })} />
            <Button look="soft" label={t('reports.attach')} onPress={() => picture.mutate()} />
          </>
        )}
        <Failure of={picture} />
        <Button label={t('common.done')} busy={upload.isPending} onPress={() => navigation.goBack()} />
      </Blank>
    );
  }
  return (
    <>
      <Screen>
        <Text variant="note">{t('reports.lead')}</Text>
        <BoundField multiline control={control} name="text" label={t('reports.text')} />
        <Button
          look="soft"
          label={t(screenshot ? 'reports.detach' : 'reports.attach')}
          onPress={() => (screenshot ? setScreenshot(undefined) : picture.mutate())}
        />
        <Failure of={picture} />
        <Text variant="note">{t('reports.device', { device: describeDevice() })}</Text>
      </Screen>
      <SaveDock status={report} form={formState} label={t('reports.send')} onSave={() => submit()} />
    </>
  );
}
