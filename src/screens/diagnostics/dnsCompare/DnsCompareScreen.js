import {useTranslation} from 'react-i18next';

import {Surface} from '../../../components/Surface';
import {TextField} from '../../../components/TextField';
import {ToolFrame} from '../../../components/ToolFrame';
import {compareResolvers} from '../../../core/dns/resolverComparison';
import {validateResolverInput} from '../../../core/dns/resolverSelection';
import {useHostField} from '../../../hooks/useHostField';
import {useNetworkTask} from '../../../hooks/useNetworkTask';
import {useServices} from '../../../hooks/useServices';
import {ComparisonResult} from './ComparisonResult';
import {formatComparison} from './comparisonText';

export function DnsCompareScreen() {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {fieldProps, readValue} = useHostField(validateResolverInput);
  const task = useNetworkTask(
    'internetAndLan',
    async ({net, connection, hasLanAccess, input, signal}) => {
      const comparison = await compareResolvers(net, {
        gateway: hasLanAccess ? connection.wifi.gateway : null,
        customResolver: input.customResolver,
        languageTags: locale.getLanguageTags(),
        signal,
      });
      return {
        ...comparison,
        isCellular: connection.type === 'cellular',
        isLanDenied: connection.wifi !== null && !hasLanAccess,
      };
    },
  );

  function startComparison() {
    const input = readValue();
    if (input) {
      task.start(input);
    }
  }

  return (
    <ToolFrame
      title={t('tools:dnsCompare.name')}
      task={task}
      onRun={startComparison}
      form={
        <Surface>
          <TextField
            label={t('diagnosis:dnsCompare.fieldLabel')}
            placeholder="192.168.1.2"
            keyboardType="url"
            returnKeyType="go"
            onSubmitEditing={startComparison}
            {...fieldProps}
          />
        </Surface>
      }
      intro={{
        icon: 'compare-arrows',
        title: t('diagnosis:dnsCompare.intro.title'),
        message: t('diagnosis:dnsCompare.intro.message'),
        points: [
          t('diagnosis:dnsCompare.intro.ranking'),
          t('diagnosis:dnsCompare.intro.advice'),
        ],
      }}
      busyLabel={t('diagnosis:dnsCompare.busy')}
      renderResult={comparison => <ComparisonResult comparison={comparison} />}
      formatResult={comparison => formatComparison(t, comparison)}
      sourceNote={t('diagnosis:dnsCompare.sourceNote')}
    />
  );
}
