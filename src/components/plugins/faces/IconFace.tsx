import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type FaceBackground, faceColors } from '../../../theme/faceColors';
import { FaceFrame } from './FaceFrame';
import { FaceFigure, FaceText } from './FaceText';

interface IconFaceProps {
  background: FaceBackground;
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  caption?: string;
}

/** A large icon and a word: a status, or the placeholder of a face that has no data. */
export function IconFace({
  background,
  icon: FaceIcon,
  iconColor = faceColors.text,
  title,
  caption,
}: IconFaceProps): ReactElement {
  return (
    <FaceFrame background={background}>
      <FaceIcon size={104} strokeWidth={1.8} color={iconColor} />
      <FaceFigure maxSize={56}>{title}</FaceFigure>
      {caption ? (
        <FaceText size={20} lineCount={2}>
          {caption}
        </FaceText>
      ) : null}
    </FaceFrame>
  );
}
