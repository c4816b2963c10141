import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {JoinWifiScreen} from '../../../components/JoinWifiScreen';
import {ToolFrame} from '../../../components/ToolFrame';
import {VerdictCard} from '../../../components/VerdictCard';
import {selectConnection} from '../../../store/connectionSlice';
import {formatEndpoint, formatTxtRecords, groupServices} from './serviceGroups';
import {ServiceList} from './ServiceList';
import {useServiceBrowse} from './useServiceBrowse';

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
  const {task, foundServices} = useServiceBrowse();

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
      intro={
        foundServices.length === 0 && {
          icon: 'cast',
          title: t('lanTools:mdns.introTitle'),
          message: t('lanTools:mdns.introMessage'),
          points: [
            t('lanTools:mdns.points.media'),
            t('lanTools:mdns.points.office'),
            t('lanTools:mdns.points.details'),
          ],
        }
      }
      busyLabel={t('lanTools:mdns.running')}
      renderResult={services => <VerdictCard {...getVerdict(t, services)} />}
      formatResult={foundServices.length > 0 && formatResult}>
      {task.status !== 'failed' && <ServiceList services={foundServices} />}
    </ToolFrame>
  );
}
