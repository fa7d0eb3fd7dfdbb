import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { fixedColors, shadows } from '@/shared/config';
import { AppText, Avatar, Spinner } from '@/shared/ui';

interface ScoreCardProps {
  name: string;
  isViewer: boolean;
  colorIndex: number;
  /** The colour of the rider's line on a map. It is drawn as a ring around the avatar. */
  lineColor?: string;
  /** Null shows a dash. Without `rank`, the card has no rank column. */
  rank?: number | null;
  score: number | null;
  description: string;
  isHighlighted: boolean;
  isBusy?: boolean;
  onSelect?: () => void;
}

export function ScoreCard({
  name,
  isViewer,
  colorIndex,
  lineColor = fixedColors.transparent,
  rank,
  score,
  description,
  isHighlighted,
  isBusy = false,
  onSelect,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const title = isViewer ? t('groups.you') : name;
  const labelParts = [
    rank ? t('groups.rank', { rank }) : null,
    title,
    score === null ? null : t('groups.points', { count: score }),
    description,
  ];
  const label = labelParts.filter((part) => part !== null).join(', ');
  const content = (
    <View
      className={`flex-row items-center gap-sm rounded-card border bg-surface py-md pl-md pr-lg ${isHighlighted ? 'border-accent' : 'border-divider'}`}
      style={{ boxShadow: shadows.card }}
    >
      {rank !== undefined && (
        <AppText variant="cardTitle" isTabular className="min-w-lg text-center">
          {rank ?? '–'}
        </AppText>
      )}
      <View className="rounded-pill border-2" style={{ borderColor: lineColor }}>
        <Avatar name={name} colorIndex={colorIndex} />
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary">
          {description}
        </AppText>
      </View>
      {isBusy && <Spinner />}
      {score !== null && <AppText variant="tabTitle">{score}</AppText>}
    </View>
  );
  if (!onSelect)
    return (
      <View accessible aria-label={label}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isHighlighted}
      onPress={onSelect}
      className="active:opacity-80"
    >
      {content}
    </Pressable>
  );
}
