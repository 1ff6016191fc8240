import Copy from 'lucide-react-native/icons/copy';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Palette from 'lucide-react-native/icons/palette';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import type { Design } from '../../../domain/designs/design';
import { useUnpinDesign } from '../../../hooks/designs/useUnpinDesign';
import { useDeviceIds } from '../../../hooks/useDevices';
import { usePinColor } from '../usePinColor';
import { CopySheet } from './CopySheet';
import { DesignSummary } from './DesignSummary';
import { PinSheet } from './PinSheet';
import { useDesignActions } from './useDesignActions';

interface DesignActionsSheetProps {
  design: Design;
  onClose: () => void;
}

export function DesignActionsSheet({ design, onClose }: DesignActionsSheetProps): ReactElement {
  const { t } = useTranslation('designs');
  const [step, setStep] = useState<'menu' | 'copy' | 'pin'>('menu');
  const { openEditor, promptRename, duplicateDesign, confirmDeletion } = useDesignActions(design);
  const unpinDesign = useUnpinDesign();
  const isPinned = usePinColor(design) !== null;
  const hasOtherDevices = useDeviceIds().length > 1;

  /** For a row that closes the sheet, as opposed to one that leads to another step. */
  function getActionProps(action: () => void): Partial<RowProps> {
    return {
      hasChevron: false,
      onPress() {
        onClose();
        action();
      },
    };
  }

  if (step === 'copy') {
    return <CopySheet design={design} onClose={onClose} />;
  }
  if (step === 'pin') {
    return <PinSheet design={design} onClose={onClose} />;
  }
  return (
    <Sheet isOpen onClose={onClose}>
      <DesignSummary design={design} />
      <RowGroup variant="outlined">
        <Row icon={PenTool} title={t('actions.edit')} {...getActionProps(openEditor)} />
        <Row icon={Pencil} title={t('actions.rename')} {...getActionProps(promptRename)} />
        <Row icon={Copy} title={t('actions.duplicate')} {...getActionProps(duplicateDesign)} />
        {hasOtherDevices && (
          <Row
            icon={MonitorUp}
            title={t('actions.copy')}
            label={t('actions.copy')}
            subtitle={t('actions.copyHint')}
            onPress={() => setStep('copy')}
          />
        )}
        <Row
          icon={isPinned ? Palette : Pin}
          iconTone="purple"
          title={t(isPinned ? 'actions.changeColor' : 'actions.pin')}
          onPress={() => setStep('pin')}
        />
        {isPinned && (
          <Row
            icon={PinOff}
            iconTone="purple"
            title={t('actions.unpin')}
            {...getActionProps(() => unpinDesign(design))}
          />
        )}
        <Row
          icon={Trash2}
          iconTone="red"
          titleTone="red"
          title={t('actions.delete')}
          {...getActionProps(confirmDeletion)}
        />
      </RowGroup>
    </Sheet>
  );
}
