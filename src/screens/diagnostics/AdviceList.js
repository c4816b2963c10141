import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../hooks/useServices';
import {ROUTES} from '../../navigation/routeNames';
import {selectConnection} from '../../store/connectionSlice';

const ICONS = {
  allowLocalNetwork: 'settings',
  callProvider: 'support-agent',
  checkCables: 'cable',
  checkFilters: 'vpn-key',
  chooseBlockingDns: 'dns',
  compareDns: 'compare-arrows',
  disableIpv6: 'toggle-off',
  findSignal: 'signal-cellular-alt',
  moveCloser: 'directions-walk',
  pauseDownloads: 'pause-circle-outline',
  reconnectCellular: 'airplanemode-active',
  restartRouter: 'restart-alt',
  runHealthTest: 'monitor-heart',
  runSpeedTest: 'speed',
  signIn: 'login',
  switchBand: 'wifi',
};

const ROUTER_ADVICE_IDS = ['restartRouter', 'disableIpv6'];

/** The steps to try after a result. On cellular, those that need a router are omitted. */
export function AdviceList({adviceIds}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useServices();
  const isCellular = useSelector(selectConnection).type === 'cellular';
  const applicableIds = adviceIds.filter(
    adviceId => !(isCellular && ROUTER_ADVICE_IDS.includes(adviceId)),
  );
  const actions = {
    allowLocalNetwork: links.openAppSettings,
    chooseBlockingDns: () => navigation.navigate(ROUTES.dnsList),
    compareDns: () => navigation.navigate(ROUTES.dnsCompare),
    runHealthTest: () => navigation.navigate(ROUTES.healthTest),
    runSpeedTest: () => navigation.navigate(ROUTES.speedTest),
  };

  if (applicableIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('diagnosis:adviceTitle')}</SectionTitle>
      <RowGroup>
        {applicableIds.map(adviceId => (
          <ListRow
            key={adviceId}
            icon={ICONS[adviceId]}
            title={t(`diagnosis:advice.${adviceId}.title`)}
            subtitle={t(`diagnosis:advice.${adviceId}.detail`)}
            onPress={actions[adviceId]}
          />
        ))}
      </RowGroup>
    </>
  );
}
