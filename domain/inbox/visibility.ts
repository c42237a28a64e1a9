import type { HomeEvent, InboxMessage, SenderPermission } from '@/types/records';

type Permission = Pick<SenderPermission, 'companyId' | 'allowed' | 'updatedAt'>;

/** A company without a permission is blocked. Of several permissions the latest decides, and a tie blocks. */
export function getAllowedCompanyIds(permissions: readonly Permission[]): Set<string> {
  const isOverridden = (permission: Permission): boolean =>
    permissions.some(
      (other) => other.companyId === permission.companyId && !other.allowed && other.updatedAt >= permission.updatedAt,
    );
  return new Set(
    permissions
      .filter((permission) => permission.allowed && !isOverridden(permission))
      .map(({ companyId }) => companyId),
  );
}

/** Returns the messages of allowed companies, newest first. */
export function getVisibleMessages<Message extends Pick<InboxMessage, 'companyId' | 'receivedAt'>>(
  messages: readonly Message[],
  allowedCompanyIds: ReadonlySet<string>,
): Message[] {
  return messages
    .filter((message) => allowedCompanyIds.has(message.companyId))
    .sort((first, second) => Date.parse(second.receivedAt) - Date.parse(first.receivedAt));
}

/** A message's event shows only with its message, so an event that is pulled before its message stays hidden. */
export function isEventVisible(
  event: Pick<HomeEvent, 'type' | 'refId'>,
  visibleMessageIds: ReadonlySet<string>,
): boolean {
  return event.type !== 'message' || (event.refId !== null && visibleMessageIds.has(event.refId));
}
