import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {VerdictCard} from '../../../components/VerdictCard';
import {AdviceList} from '../AdviceList';
import {formatBlockedCount} from './adBlockText';
import {AdDomainRow} from './AdDomainRow';
import {BlockedMeter} from './BlockedMeter';

const COVERAGE_TONES = {full: 'success', partial: 'warning', none: 'neutral'};

export function AdBlockResult({result}) {
  const {t} = useTranslation();
  const {coverage, domains, blockedCount, unknownCount} = result;
  const tone = COVERAGE_TONES[coverage];
  const message = t(`diagnosis:adBlock.coverage.${coverage}`);

  return (
    <>
      <VerdictCard
        tone={tone}
        title={formatBlockedCount(t, result)}
        message={
          unknownCount > 0
            ? t('diagnosis:adBlock.withUnknown', {message, unknownCount})
            : message
        }>
        <BlockedMeter
          segmentCount={domains.length}
          filledCount={blockedCount}
          tone={tone}
        />
      </VerdictCard>
      {coverage === 'none' && <AdviceList adviceIds={['chooseBlockingDns']} />}
      <SectionTitle>{t('diagnosis:adBlock.domainsTitle')}</SectionTitle>
      <RowGroup>
        {domains.map(entry => (
          <AdDomainRow key={entry.domain} {...entry} />
        ))}
      </RowGroup>
    </>
  );
}
