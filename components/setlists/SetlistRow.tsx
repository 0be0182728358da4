import { useTranslation } from 'react-i18next';
import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import type { Setlist } from '@/domain/setlist';

export function SetlistRow({
  setlist,
  ...props
}: Omit<MenuRowProps, 'label'> & { setlist: Setlist }) {
  const { t } = useTranslation();
  return (
    <MenuRow
      {...props}
      icon="list"
      label={setlist.name}
      detail={t('common.hymnCount', { count: setlist.entries.length })}
    />
  );
}
