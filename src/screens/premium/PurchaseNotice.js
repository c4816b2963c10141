import {useTranslation} from 'react-i18next';

import {VerdictCard} from '../../components/VerdictCard';
import {PURCHASE_STATUSES} from './purchaseStatus';

/** Explains `status`, a key of `PURCHASE_STATUSES`. `children` are actions. */
export function PurchaseNotice({status, children}) {
  const {t} = useTranslation();
  return (
    <VerdictCard
      {...PURCHASE_STATUSES[status]}
      title={t(`premium:status.${status}.title`)}
      message={t(`premium:status.${status}.message`)}>
      {children}
    </VerdictCard>
  );
}
