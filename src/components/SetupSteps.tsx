import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBox } from './IconBox';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

const STEP_IDS = ['plugIn', 'cloudSync', 'add'] as const;

export function SetupSteps(): ReactElement {
  const { t } = useTranslation('pairing');
  return (
    <RowGroup>
      {STEP_IDS.map((stepId, index) => (
        <Row
          key={stepId}
          leading={<IconBox text={String(index + 1)} />}
          title={t(`welcome.steps.${stepId}.title`)}
          subtitle={t(`welcome.steps.${stepId}.message`)}
        />
      ))}
    </RowGroup>
  );
}
