import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type TeamsData, teamsDataSchema } from '../../../contracts/pluginData';
import { booleanRule } from '../../../domain/plugins/settingRules';
import type { FaceBackground } from '../../../theme/faceColors';
import { IconFace } from '../faces/IconFace';
import type { FaceProps, Plugin } from '../plugin';

type TeamsSettings = { enabled: boolean };

const APPEARANCES: Record<TeamsData['presence'], { background: FaceBackground; icon: LucideIcon }> =
  {
    available: { background: 'green', icon: CircleCheck },
    busy: { background: 'red', icon: Ban },
    doNotDisturb: { background: 'red', icon: CircleMinus },
    away: { background: 'amber', icon: Clock },
    offline: { background: 'slate', icon: CircleX },
  };

function TeamsFace({ settings: { enabled }, pluginData }: FaceProps<TeamsSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const presence = teamsDataSchema.safeParse(pluginData).data?.presence;
  if (!enabled || presence === undefined) {
    return (
      <IconFace
        background={enabled ? 'indigo' : 'graphite'}
        icon={Users}
        title={t('teams.faceTitle')}
        caption={t(enabled ? 'face.noData' : 'teams.off')}
      />
    );
  }
  return (
    <IconFace
      {...APPEARANCES[presence]}
      title={t(`teams.presence.${presence}`)}
      caption={t('teams.name')}
    />
  );
}

export const teamsPlugin: Plugin<TeamsSettings> = {
  id: 'teams',
  group: 'liveData',
  fields: {
    enabled: {
      labelKey: 'teams.enabled',
      hintKey: 'teams.enabledHint',
      control: { type: 'switch' },
      rule: booleanRule,
      getDefault: () => true,
    },
  },
  getSummary: ({ enabled }, { t }) => [t(enabled ? 'teams.on' : 'teams.off')],
  isTurnedOff: ({ enabled }) => !enabled,
  Face: TeamsFace,
};
