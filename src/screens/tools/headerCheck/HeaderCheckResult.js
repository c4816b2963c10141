import {useTranslation} from 'react-i18next';

import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {CheckRow} from '../lookupParts/CheckRow';
import {FixList} from '../lookupParts/FixList';
import {ScoreCard} from '../lookupParts/ScoreCard';

export function HeaderCheckResult({report}) {
  const {t} = useTranslation();
  return (
    <>
      <ScoreCard score={report.score} verdict={report.verdict}>
        <DetailRow
          isCopyable
          label={t('lookups:headerCheck.finalUrl')}
          value={report.subject}
          note={report.subjectNote}
        />
      </ScoreCard>
      <SectionTitle>{t('lookups:headerCheck.headersTitle')}</SectionTitle>
      <RowGroup>
        {report.checks.map(check => (
          <CheckRow key={check.id} check={check} />
        ))}
      </RowGroup>
      <FixList fixes={report.fixes} />
    </>
  );
}
