import {VerdictCard} from '../../../components/VerdictCard';
import {CheckRow} from '../lookupParts/CheckRow';
import {FixList} from '../lookupParts/FixList';
import {ScoreCard} from '../lookupParts/ScoreCard';

export function EmailDnsResult({report: {verdict, score, checks, fixes}}) {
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
      <FixList fixes={fixes} />
    </>
  );
}
