import type {ReactElement} from 'react';
import {Screen} from '../../components';
import {usePermissionCheck} from '../../features/business/usePermission';
import {ThumbnailCacheUpdater} from '../../features/photos';
import {useAppSelector} from '../../store';
import {selectCurrentRole} from '../../sync';
import {useRefresh} from '../../sync/hooks';
import {OpenAuditSection} from '../audits/list/OpenAuditSection';
import {IncomingOrdersSection} from '../channels/components/IncomingOrdersSection';
import {ToUnpackSection} from '../packing/entryPoints/ToUnpackSection';
import {DeletionNotice} from '../settings/components/DeletionNotice';
import {FirstStepsSection} from './components/FirstStepsSection';
import {HomeHeading} from './components/HomeHeading';
import {LowStockSection} from './components/LowStockSection';
import {NewOrderButtons} from './components/NewOrderButtons';
import {NextOrderSection} from './components/NextOrderSection';
import {SalesSection} from './components/SalesSection';
import {StatusCountsSection} from './components/StatusCountsSection';

export function StaffHome(): ReactElement {
  const role = useAppSelector(selectCurrentRole);
  const isPermitted = usePermissionCheck();
  const refresh = useRefresh();
  return (
    <Screen
      title="Home"
      onRefresh={refresh}
      footer={isPermitted('orders.edit') && <NewOrderButtons />}>
      <HomeHeading />
      <DeletionNotice />
      {isPermitted('data.import') && <IncomingOrdersSection />}
      {role === 'admin' && <FirstStepsSection />}
      {isPermitted('reports.read') && <SalesSection />}
      {role === 'warehouse' && <NextOrderSection />}
      {isPermitted('orders.pack') && <ToUnpackSection />}
      <StatusCountsSection />
      <LowStockSection />
      {isPermitted('audits.run') && <OpenAuditSection />}
      <ThumbnailCacheUpdater />
    </Screen>
  );
}
