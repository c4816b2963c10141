import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {Surface} from '../../../components/Surface';
import {VerdictCard} from '../../../components/VerdictCard';
import {useFormatters} from '../../../hooks/useFormatters';
import {TONES} from '../../../theme/tokens';

// Indexed by score.
const LEVELS = [
  {name: 'veryWeak', tone: 'error'},
  {name: 'weak', tone: 'error'},
  {name: 'fair', tone: 'warning'},
  {name: 'good', tone: 'success'},
  {name: 'strong', tone: 'success'},
];

const CENTURY_SECONDS = 100 * 365 * 24 * 60 * 60;

export function StrengthResult({
  score,
  guessSeconds,
  warningCode,
  suggestionCodes,
}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {name, tone} = LEVELS[score];
  const title = t(`passwords:levels.${name}.title`);

  function formatGuessTime() {
    if (guessSeconds < 1) {
      return t('passwords:strength.underSecond');
    }
    return guessSeconds > CENTURY_SECONDS
      ? t('passwords:strength.overCentury')
      : formatDuration(guessSeconds);
  }

  return (
    <>
      <VerdictCard
        tone={tone}
        title={title}
        message={t(`passwords:levels.${name}.message`)}
      />
      <Surface>
        <AppText variant="secondary" color="textSecondary">
          {t('passwords:strength.guessTime')}
        </AppText>
        <AppText variant="figure">{formatGuessTime()}</AppText>
        <ProgressBar
          label={title}
          fraction={(score + 1) / LEVELS.length}
          color={TONES[tone].color}
        />
      </Surface>
      {(warningCode || suggestionCodes.length > 0) && (
        <>
          <SectionTitle>{t('passwords:strength.adviceTitle')}</SectionTitle>
          <RowGroup>
            {warningCode && (
              <ListRow
                icon="priority-high"
                tone="warning"
                title={t(`passwords:warnings.${warningCode}`)}
              />
            )}
            {suggestionCodes.map(code => (
              <ListRow
                key={code}
                icon="lightbulb"
                title={t(`passwords:suggestions.${code}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
