import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {JoinWifiScreen} from '../../../components/JoinWifiScreen';
import {ToolFrame} from '../../../components/ToolFrame';
import {VerdictCard} from '../../../components/VerdictCard';
import {browseServices} from '../../../core/lan/mdnsBrowse';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {selectConnection} from '../../../store/connectionSlice';
import {
  formatEndpoint,
  formatTxtRecords,
  getServiceKey,
  groupServices,
} from './serviceGroups';
import {ServiceList} from './ServiceList';

function collectServices({net, signal, setProgress}) {
  const servicesByKey = new Map();
  return browseServices(net, {
    signal,
    onService(service) {
      servicesByKey.set(getServiceKey(service), service);
      setProgress([...servicesByKey.values()]);
    },
  });
}

function formatService(service) {
  return [
    `${service.name} (${service.serviceType})`,
    formatEndpoint(service),
    ...service.addresses,
    ...formatTxtRecords(service.txt),
  ].join('\n  ');
}

function getVerdict(t, services) {
  return services.length > 0
    ? {
        tone: 'success',
        title: t('lanTools:mdns.foundCount', {count: services.length}),
        message: t('lanTools:mdns.foundMessage'),
      }
    : {
        tone: 'warning',
        icon: 'search-off',
        title: t('lanTools:mdns.emptyTitle'),
        message: t('devices:noOthers.message'),
      };
}

export function MdnsBrowserScreen() {
  const {t} = useTranslation();
  const {wifi} = useSelector(selectConnection);
  const task = useNetworkTask('lan', collectServices);

  function formatResult(services) {
    const lines = groupServices(services).flatMap(group => [
      '',
      t(`lanTools:mdns.kinds.${group.kind}`),
      ...group.services.map(formatService),
    ]);
    return [getVerdict(t, services).title, ...lines].join('\n');
  }

  const title = t('tools:mdnsBrowser.name');
  if (!wifi) {
    return (
      <JoinWifiScreen title={title} actionLabel={t('common:actions.run')} />
    );
  }

  return (
    <ToolFrame
      title={title}
      task={task}
      intro={{
        icon: 'cast',
        title: t('lanTools:mdns.introTitle'),
        message: t('lanTools:mdns.introMessage'),
        points: [
          t('lanTools:mdns.points.media'),
          t('lanTools:mdns.points.office'),
          t('lanTools:mdns.points.details'),
        ],
      }}
      busyLabel={t('lanTools:mdns.running')}
      renderResult={services => <VerdictCard {...getVerdict(t, services)} />}
      formatResult={formatResult}>
      {task.status !== 'failed' && (
        <ServiceList services={task.result ?? task.progress ?? []} />
      )}
    </ToolFrame>
  );
}
