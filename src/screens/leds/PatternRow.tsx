import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LedStrip } from '../../components/device/LedStrip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { type CommandState, isCommandFailure } from '../../domain/commandResult';
import type { PatternId } from '../../domain/patterns/catalog';
import type { Pattern } from '../../domain/patterns/pattern';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDescribeFailure } from '../../hooks/useDescribeFailure';
import { useStripWidth } from './useStripWidth';

interface PatternRowProps {
  pattern: Pattern<PatternId>;
  /** The command that requested this pattern; idle for every other row. */
  command: CommandState;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (patternId: PatternId) => void;
}

export const PatternRow = memo(function PatternRowView({
  pattern,
  command,
  isSelected,
  isDisabled,
  onSelect,
}: PatternRowProps): ReactElement {
  const { t } = useTranslation(['leds', 'patterns', 'common']);
  const describeFailure = useDescribeFailure();
  const stripWidth = useStripWidth();
  const name = t(`patterns:names.${pattern.id}`);
  const failure = isCommandFailure(command) ? command : null;
  const failureText =
    failure && (failure.status === 'timedOut' ? t('noReply') : describeFailure(failure));
  const selectedMark =
    command.status === 'pending' ? (
      <Spinner tone="blue" />
    ) : (
      <Icon icon={CircleCheck} size={22} tone="blue" />
    );
  useAnnouncement(failureText);

  return (
    <Row
      title={name}
      subtitle={failureText ?? t(`patterns:categories.${pattern.category}`)}
      subtitleTone={failureText === null ? 'secondary' : 'red'}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      // Android otherwise fades each child separately, and the LEDs show through their mask.
      needsOffscreenAlphaCompositing
      hasChevron={false}
      onPress={() => onSelect(pattern.id)}
      leading={<LedStrip leds={pattern.steps} width={stripWidth} />}
      isLeadingWide
      trailing={isSelected && selectedMark}
      action={
        failureText !== null && (
          <Button
            variant="destructive"
            isCompact
            label={t('common:retry')}
            isDisabled={isDisabled}
            onPress={() => onSelect(pattern.id)}
          />
        )
      }
    />
  );
});
