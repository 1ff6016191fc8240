import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type PluginBackground, pluginColors } from '../../../theme/pluginColors';
import { ContentFrame } from './ContentFrame';
import { ContentText } from './ContentText';
import { ContentValue } from './ContentValue';

interface IconContentProps {
  background: PluginBackground;
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  caption?: string;
}

/** A large icon and a word: a status, or the placeholder of a plugin that has no data. */
export function IconContent({
  background,
  icon: ContentIcon,
  iconColor = pluginColors.text,
  title,
  caption,
}: IconContentProps): ReactElement {
  return (
    <ContentFrame background={background}>
      <ContentIcon size={104} strokeWidth={1.8} color={iconColor} />
      <ContentValue maxSize={56}>{title}</ContentValue>
      {caption ? (
        <ContentText size={20} lineCount={2}>
          {caption}
        </ContentText>
      ) : null}
    </ContentFrame>
  );
}
