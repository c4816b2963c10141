import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {VerdictCard} from '../../../components/VerdictCard';
import {TONES} from '../../../theme/tokens';
import {DetailSections} from '../lookupParts/DetailSections';
import {PeriodCard} from '../lookupParts/PeriodCard';

export function TlsResult({report: {verdict, findings, period, sections}}) {
  return (
    <>
      <VerdictCard {...verdict} />
      {findings.length > 0 && (
        <RowGroup>
          {findings.map(({tone, title, message}) => (
            <ListRow
              key={title}
              icon={TONES[tone].icon}
              tone={tone}
              title={title}
              subtitle={message}
            />
          ))}
        </RowGroup>
      )}
      <PeriodCard {...period} />
      <DetailSections sections={sections} />
    </>
  );
}
