import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DesignThumbnail } from '../../../components/designs/DesignThumbnail';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { Design } from '../../../domain/designs/design';
import { getOutputKind } from '../../../rendering/outputKind';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { usePinColor } from '../usePinColor';
import { DesignBadges, type DisplayStatus } from './DesignBadges';

interface DesignCardProps {
  design: Design;
  width: number;
  displayStatus: DisplayStatus;
  canSend: boolean;
  isSending: boolean;
  onSend: (designId: string) => void;
  onOpenActions: (designId: string) => void;
}

export const DesignCard = memo(function DesignCardView({
  design,
  width,
  displayStatus,
  canSend,
  isSending,
  onSend,
  onOpenActions,
}: DesignCardProps): ReactElement {
  const { id, deviceId, name } = design;
  const { t } = useTranslation('designs');
  const styles = useStyles();
  const navigation = useNavigation();
  const pinColor = usePinColor(design);
  const isAnimated = getOutputKind(design) === 'gif';
  const labelParts = [
    name,
    displayStatus === 'current' && t('card.displayed'),
    displayStatus === 'outdated' && t('card.outdatedLabel'),
    pinColor !== null && t('card.pinned'),
    isAnimated && t('card.animated'),
  ];

  return (
    <Card isPadded={false} style={[styles.card, { width }]}>
      <View>
        <Touchable
          label={labelParts.filter(Boolean).join(', ')}
          accessibilityHint={t('card.editHint')}
          onPress={() => navigation.navigate('Editor', { deviceId, designId: id })}
          onLongPress={() => onOpenActions(id)}
        >
          <View>
            <DesignThumbnail design={design} style={styles.thumbnail} />
            <DesignBadges
              displayStatus={displayStatus}
              pinColor={pinColor}
              isAnimated={isAnimated}
            />
          </View>
          <View style={styles.name}>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          label={t('card.actions', { name })}
          onPress={() => onOpenActions(id)}
          style={styles.actions}
        />
      </View>
      <Button
        variant="tinted"
        isCompact
        label={t(isSending ? 'card.sending' : 'card.send')}
        aria-label={t('card.send')}
        accessibilityHint={t('card.sendHint', { name })}
        isDisabled={!canSend}
        isBusy={isSending}
        onPress={() => onSend(id)}
        style={styles.send}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.sm },
  thumbnail: { borderRadius: radius.iconBox, borderWidth: 1, borderColor: colors.swatchBorder },
  name: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: sizes.touchTarget - spacing.md,
  },
  // Beside the name but outside its Touchable, which a screen reader treats as one element.
  actions: { position: 'absolute', right: -spacing.sm, bottom: 0 },
  send: { paddingHorizontal: spacing.xs, borderRadius: radius.iconBox },
}));
