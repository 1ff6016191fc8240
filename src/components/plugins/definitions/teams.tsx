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
import type { PluginBackground } from '../../../theme/pluginColors';
import { IconContent } from '../content/IconContent';
import type { PluginContentProps, Plugin } from '../plugin';

type TeamsSettings = { enabled: boolean };

const APPEARANCES: Record<
  TeamsData['presence'],
  { background: PluginBackground; icon: LucideIcon }
> = {
  available: { background: 'green', icon: CircleCheck },
  busy: { background: 'red', icon: Ban },
  doNotDisturb: { background: 'red', icon: CircleMinus },
  away: { background: 'amber', icon: Clock },
  offline: { background: 'slate', icon: CircleX },
};

function TeamsContent({
  settings: { enabled },
  pluginData,
}: PluginContentProps<TeamsSettings>): ReactElement {
  const { t } = useTranslation('plugins');
  const presence = teamsDataSchema.safeParse(pluginData).data?.presence;
  if (!enabled || presence === undefined) {
    return (
      <IconContent
        background={enabled ? 'indigo' : 'graphite'}
        icon={Users}
        title={t('teams.contentTitle')}
        caption={t(enabled ? 'content.noData' : 'teams.off')}
      />
    );
  }
  return (
    <IconContent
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
  Content: TeamsContent,
};
