import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {VerdictCard} from '../../../components/VerdictCard';
import {AdviceList} from '../AdviceList';
import {describeAdvice} from './comparisonText';
import {ResolverRow} from './ResolverRow';
import {ResolverSettings} from './ResolverSettings';

const ADVICE_TONES = {
  keep: 'success',
  fastest: 'success',
  switch: 'warning',
  unreliable: 'warning',
};

export function ComparisonResult({comparison}) {
  const {t} = useTranslation();
  const {advice, ranking, isCellular, isLanDenied} = comparison;
  const [fastest] = ranking;
  const timedResolvers = ranking.filter(({medianMs}) => medianMs !== null);
  const untimedResolvers = ranking.filter(({medianMs}) => medianMs === null);
  const maxMs = Math.max(...timedResolvers.map(({medianMs}) => medianMs));
  const isRecommended =
    fastest.kind === 'public' && (advice === 'switch' || advice === 'fastest');

  function renderRows(resolvers) {
    return (
      <RowGroup>
        {resolvers.map(resolver => (
          <ResolverRow
            key={`${resolver.address}:${resolver.port}`}
            resolver={resolver}
            maxMs={maxMs}
            isFastest={resolver === fastest}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <VerdictCard
        tone={ADVICE_TONES[advice]}
        {...describeAdvice(t, comparison)}
      />
      <SectionTitle>{t('diagnosis:dnsCompare.rankedTitle')}</SectionTitle>
      {renderRows(timedResolvers)}
      {untimedResolvers.length > 0 && (
        <>
          <SectionTitle>{t('diagnosis:dnsCompare.unrankedTitle')}</SectionTitle>
          {renderRows(untimedResolvers)}
        </>
      )}
      {isRecommended && !isCellular && <ResolverSettings resolver={fastest} />}
      {isLanDenied && <AdviceList adviceIds={['allowLocalNetwork']} />}
    </>
  );
}
