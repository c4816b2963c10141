import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {SectionTitle} from '../../../components/SectionTitle';
import {Surface} from '../../../components/Surface';
import {VerdictCard} from '../../../components/VerdictCard';
import {useServices} from '../../../hooks/useServices';
import {CodeBlock} from '../lookupParts/CodeBlock';
import {DetailSections} from '../lookupParts/DetailSections';
import {PeriodCard} from '../lookupParts/PeriodCard';

export function DomainResult({
  report: {verdict, registryUrl, period, sections, rawReply},
}) {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <>
      <VerdictCard {...verdict}>
        {registryUrl && (
          <Button
            variant="text"
            icon="open-in-new"
            label={t('lookups:domainLookup.openRegistry')}
            onPress={() => links.openUrl(registryUrl)}
          />
        )}
      </VerdictCard>
      {period && <PeriodCard {...period} />}
      <DetailSections sections={sections} />
      {rawReply && (
        <>
          <SectionTitle>{t('lookups:domainLookup.rawReply')}</SectionTitle>
          <Surface>
            <CodeBlock
              name={t('lookups:domainLookup.rawReply')}
              text={rawReply}
            />
          </Surface>
        </>
      )}
    </>
  );
}
