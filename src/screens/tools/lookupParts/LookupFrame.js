import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {ToolFrame} from '../../../components/ToolFrame';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatReport} from './formatReport';

/**
 * The `ToolFrame` of a lookup, with the strings of `toolId`.
 *
 * @param createReport Turns `(result, {t, language, ...formatters})` into a report; see formatReport.js.
 * @param ResultView Draws its `report` prop.
 */
export function LookupFrame({
  toolId,
  icon,
  task,
  createReport,
  ResultView,
  ...frameProps
}) {
  const {t, i18n} = useTranslation();
  const formatters = useFormatters();
  const {language} = i18n;
  const {result} = task;
  const report = useMemo(
    () => result && createReport(result, {t, language, ...formatters}),
    [createReport, formatters, language, result, t],
  );

  return (
    <ToolFrame
      title={t(`tools:${toolId}.name`)}
      task={task}
      intro={{
        icon,
        title: t(`lookups:${toolId}.intro.title`),
        message: t(`lookups:${toolId}.intro.message`),
        points: ['first', 'second', 'third'].map(pointId =>
          t(`lookups:${toolId}.intro.points.${pointId}`),
        ),
      }}
      busyLabel={t(`lookups:${toolId}.busy`)}
      renderResult={() => <ResultView report={report} />}
      formatResult={() => formatReport(report)}
      sourceNote={t(`lookups:${toolId}.sourceNote`)}
      {...frameProps}
    />
  );
}
