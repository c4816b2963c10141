import {useTranslation} from 'react-i18next';

import {Columns} from '../../../components/Columns';
import {CopyIconButton} from '../../../components/CopyIconButton';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {VerdictCard} from '../../../components/VerdictCard';
import {insertColonBreaks} from '../../../core/insertColonBreaks';
import {AdviceList} from '../AdviceList';
import {FamilyCard} from './FamilyCard';
import {describeChecks, describeFamilies} from './ipv6Text';

const VERDICTS = {
  working: {tone: 'success', adviceIds: []},
  noRoute: {tone: 'neutral', adviceIds: []},
  noDns: {tone: 'warning', adviceIds: ['checkFilters', 'restartRouter']},
  broken: {
    tone: 'error',
    adviceIds: ['restartRouter', 'disableIpv6', 'callProvider'],
  },
};

const CHECK_ICONS = {
  success: 'check',
  neutral: 'remove',
  warning: 'priority-high',
  error: 'close',
};

export function Ipv6Result({result}) {
  const {t} = useTranslation();
  const {verdict, publicIp} = result;
  const addressLabel = t('diagnosis:ipv6.publicAddress');
  return (
    <>
      <VerdictCard
        tone={VERDICTS[verdict].tone}
        title={t(`diagnosis:ipv6.verdicts.${verdict}.title`)}
        message={t(`diagnosis:ipv6.verdicts.${verdict}.message`)}
      />
      <Columns>
        {describeFamilies(t, result).map(family => (
          <FamilyCard key={family.name} {...family} />
        ))}
      </Columns>
      <RowGroup>
        {describeChecks(t, result).map(({title, finding, tone}) => (
          <ListRow
            key={title}
            icon={CHECK_ICONS[tone]}
            tone={tone}
            title={title}
            subtitle={finding}
          />
        ))}
        {publicIp && (
          <DetailRow
            label={addressLabel}
            value={insertColonBreaks(publicIp)}
            actions={<CopyIconButton name={addressLabel} text={publicIp} />}
          />
        )}
      </RowGroup>
      <AdviceList adviceIds={VERDICTS[verdict].adviceIds} />
    </>
  );
}
