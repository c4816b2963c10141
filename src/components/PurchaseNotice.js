import {useTranslation} from 'react-i18next';

import {VerdictCard} from './VerdictCard';

const STATUS_STYLES = {
  restored: {tone: 'success', icon: 'check-circle'},
  pending: {tone: 'warning', icon: 'hourglass-top'},
  nothingToRestore: {tone: 'neutral', icon: 'search-off'},
  lapsed: {tone: 'neutral', icon: 'info'},
  offline: {tone: 'warning', icon: 'cloud-off'},
  timeout: {tone: 'error', icon: 'schedule'},
  unreachable: {tone: 'error', icon: 'cloud-off'},
  refused: {tone: 'error', icon: 'credit-card-off'},
  unavailable: {tone: 'warning', icon: 'block'},
  unverified: {tone: 'error', icon: 'gpp-maybe'},
};

/** Explains `status`, a key of `STATUS_STYLES`. `children` are actions. */
export function PurchaseNotice({status, children}) {
  const {t} = useTranslation();
  return (
    <VerdictCard
      {...STATUS_STYLES[status]}
      title={t(`premium:status.${status}.title`)}
      message={t(`premium:status.${status}.message`)}>
      {children}
    </VerdictCard>
  );
}
