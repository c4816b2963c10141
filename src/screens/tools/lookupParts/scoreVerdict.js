const SCORE_BANDS = [
  {id: 'nearly', minScore: 80, tone: 'success'},
  {id: 'partly', minScore: 50, tone: 'warning'},
  {id: 'poor', minScore: 0, tone: 'error'},
];
const COMPLETE_BAND = {id: 'complete', tone: 'success'};

/** Returns `{tone, title}`. A weak value earns its points, so 100 with `fixes` is not complete. */
export function getScoreVerdict(t, {score, fixes}) {
  const {id, tone} =
    fixes.length === 0
      ? COMPLETE_BAND
      : SCORE_BANDS.find(({minScore}) => score >= minScore);
  return {tone, title: t(`lookups:score.bands.${id}`)};
}
