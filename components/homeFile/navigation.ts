import { router } from 'expo-router';

export function openNewDocument(roomId?: string | null, applianceId?: string): void {
  router.push({
    pathname: '/documents/new',
    params: { ...(roomId && { roomId }), ...(applianceId && { applianceId }) },
  });
}

export function openNewAppliance(roomId?: string | null): void {
  router.push({ pathname: '/appliances/new', params: roomId ? { roomId } : {} });
}
