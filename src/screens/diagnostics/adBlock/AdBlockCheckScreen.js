import {useTranslation} from 'react-i18next';

import {ToolFrame} from '../../../components/ToolFrame';
import {checkAdBlocking} from '../../../core/dns/adBlockCheck';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {AdBlockResult} from './AdBlockResult';
import {formatAdBlockResult} from './adBlockText';

export function AdBlockCheckScreen() {
  const {t} = useTranslation();
  const task = useNetworkTask('internet', ({net, signal}) =>
    checkAdBlocking(net, {signal}),
  );

  return (
    <ToolFrame
      title={t('tools:adBlockCheck.name')}
      task={task}
      intro={{
        icon: 'block',
        title: t('diagnosis:adBlock.intro.title'),
        message: t('diagnosis:adBlock.intro.message'),
        points: [
          t('diagnosis:adBlock.intro.count'),
          t('diagnosis:adBlock.intro.domains'),
        ],
      }}
      busyLabel={t('diagnosis:adBlock.busy')}
      renderResult={result => <AdBlockResult result={result} />}
      formatResult={result => formatAdBlockResult(t, result)}
      sourceNote={t('diagnosis:adBlock.sourceNote')}
    />
  );
}
