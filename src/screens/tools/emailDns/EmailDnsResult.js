import {useTranslation} from 'react-i18next';

import {Note} from '../../../components/Note';
import {VerdictCard} from '../../../components/VerdictCard';
import {CheckRow} from '../lookupParts/CheckRow';
import {FixList} from '../lookupParts/FixList';
import {ScoreCard} from '../lookupParts/ScoreCard';

export function EmailDnsResult({
  report: {subject, verdict, score, checks, fixes},
}) {
  const {t} = useTranslation();
  if (!checks) {
    return <VerdictCard {...verdict} />;
  }
  return (
    <>
      <ScoreCard score={score} verdict={verdict}>
        {checks.map(check => (
          <CheckRow key={check.id} check={check} />
        ))}
      </ScoreCard>
      <Note icon="alternate-email">
        {t('lookups:emailDns.checkedDomain', {domain: subject})}
      </Note>
      <FixList fixes={fixes} />
    </>
  );
}
