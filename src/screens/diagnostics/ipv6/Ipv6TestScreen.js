import {useTranslation} from 'react-i18next';

import {ToolFrame} from '../../../components/ToolFrame';
import {runIpv6Test} from '../../../core/diagnostics/ipv6Test';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {Ipv6Result} from './Ipv6Result';
import {formatIpv6Result} from './ipv6Text';

export function Ipv6TestScreen() {
  const {t} = useTranslation();
  const task = useNetworkTask('internet', ({net, signal}) =>
    runIpv6Test(net, {signal}),
  );

  return (
    <ToolFrame
      title={t('tools:ipv6Test.name')}
      task={task}
      intro={{
        icon: 'alt-route',
        title: t('diagnosis:ipv6.intro.title'),
        message: t('diagnosis:ipv6.intro.message'),
        points: [
          t('diagnosis:ipv6.intro.families'),
          t('diagnosis:ipv6.intro.cause'),
          t('diagnosis:ipv6.publicAddress'),
        ],
      }}
      busyLabel={t('diagnosis:ipv6.busy')}
      renderResult={result => <Ipv6Result result={result} />}
      formatResult={result => formatIpv6Result(t, result)}
      sourceNote={t('diagnosis:cloudflareNote')}
    />
  );
}
