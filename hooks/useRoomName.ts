import { useTranslation } from 'react-i18next';

import { useRooms } from './useHome';

/** Returns the function that names a record's room: "Whole home" without one, or when it has been deleted. */
export function useRoomName(): (roomId: string | null) => string {
  const { t } = useTranslation();
  const rooms = useRooms();
  return (roomId) => rooms.find((room) => room.id === roomId)?.name ?? t('common.wholeHome');
}
