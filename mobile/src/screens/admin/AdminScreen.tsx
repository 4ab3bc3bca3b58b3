import { useState, type ReactElement } from 'react';

import { ControlList } from '../../components/admin/ControlList';
import { HoldNotice } from '../../components/admin/HoldNotice';
import { QueueList } from '../../components/admin/QueueList';
import { ReportList } from '../../components/admin/ReportList';
import { StockList } from '../../components/admin/StockList';
import { OfflineNotice } from '../../components/ui/OfflineNotice';
import { Segments } from '../../components/ui/Segments';
import { t } from '../../i18n';

const LISTS = { requests: QueueList, catalog: StockList, reports: ReportList, control: ControlList };
const SECTIONS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export function AdminScreen(): ReactElement {
  const [section, setSection] = useState<keyof typeof LISTS>('requests');
  const List = LISTS[section];
  return (
    <List>
      <Segments
        values={SECTIONS}
        value={section}
        labelOf={(value) => t(`admin.sections.${value}`)}
        onChange={setSection}
      />
      <OfflineNotice />
      <HoldNotice />
    </List>
  );
}
