import {VerdictCard} from '../../../components/VerdictCard';
import {HealthChartCard} from './HealthChartCard';
import {HealthFigures} from './HealthFigures';
import {useHealthText} from './useHealthText';

export function HealthResult({run}) {
  const {tone, title, message} = useHealthText().describeRun(run);
  return (
    <>
      <VerdictCard tone={tone} title={title} message={message} />
      <HealthChartCard samples={run.samples} />
      <HealthFigures summary={run} />
    </>
  );
}
