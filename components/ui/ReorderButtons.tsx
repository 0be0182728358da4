import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface ReorderButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(targetIndex: number): void;
}

export function ReorderButtons({ name, index, itemCount, onMove }: ReorderButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-up"
        color="textMuted"
        label={t('common.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="textMuted"
        label={t('common.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
