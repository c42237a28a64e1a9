import { foldText } from '@/domain/searchText';
import type { RecordByType, RecordType } from '@/types/records';

/** How the indexed columns of one record type are derived. `roomId` is indexed for every type that has it. */
interface RecordDefinition<Stored> {
  /** Lists are ordered by this text, then by id. */
  getSortKey(record: Stored): string;
  /** One more text field whose equality filter uses an index. */
  indexedField?: keyof Stored & string;
  getSearchFields?(record: Stored): (string | null)[];
  /** These files upload before the record and are cached on other devices. */
  getFileUrls?(record: Stored): (string | null)[];
}

/** Instants sort as text only in one spelling: UTC with milliseconds. */
function toInstantKey(instant: string): string {
  const date = new Date(instant);
  return Number.isNaN(date.getTime()) ? instant : date.toISOString();
}

/** Increase this when a definition changes, so that stored records are indexed again. */
export const INDEX_VERSION = 1;

const RECORD_DEFINITIONS: { [Type in RecordType]: RecordDefinition<RecordByType[Type]> } = {
  home: { getSortKey: (home) => toInstantKey(home.createdAt) },
  room: {
    getSortKey: (room) => `${room.floor} ${foldText(room.name)}`,
    getSearchFields: (room) => [room.name],
    getFileUrls: (room) => [room.meshFile],
  },
  roomPhoto: { getSortKey: (photo) => toInstantKey(photo.updatedAt), getFileUrls: (photo) => [photo.fileUrl] },
  fixture: {
    getSortKey: (fixture) => fixture.kind,
    getSearchFields: (fixture) => [fixture.note],
    getFileUrls: (fixture) => [fixture.photoUrl],
  },
  appliance: {
    getSortKey: (appliance) => foldText(appliance.name),
    getSearchFields: (appliance) => [appliance.name, appliance.brand, appliance.modelNumber, appliance.serialNumber],
  },
  document: {
    getSortKey: (document) => toInstantKey(document.createdAt ?? document.updatedAt),
    indexedField: 'applianceId',
    getSearchFields: (document) => [document.title, document.fileName],
    getFileUrls: (document) => [document.fileUrl],
  },
  reminder: { getSortKey: (reminder) => toInstantKey(reminder.dueAt), indexedField: 'seriesId' },
  event: { getSortKey: (event) => toInstantKey(event.at), indexedField: 'type' },
  chatMessage: { getSortKey: (message) => toInstantKey(message.createdAt) },
  senderPermission: { getSortKey: (permission) => permission.companyId },
  inboxMessage: {
    getSortKey: (message) => toInstantKey(message.receivedAt),
    getSearchFields: (message) => [message.subject],
  },
  fixRequest: {
    getSortKey: (request) => toInstantKey(request.createdAt),
    getFileUrls: (request) => [
      ...request.photoUrls,
      ...(request.sentPayload?.rooms.flatMap((room) => room.photoUrls) ?? []),
    ],
  },
  renovationIdea: { getSortKey: (idea) => idea.kind },
  furnitureItem: { getSortKey: (item) => item.kind },
  costLine: { getSortKey: (line) => line.category },
};

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

export interface IndexColumns {
  roomId: string | null;
  fieldValue: unknown;
  sortKey: string;
  searchText: string;
  fileUrls: string[];
}

interface TypedRecord<Type extends RecordType> {
  type: Type;
  record: RecordByType[Type];
}

/** Undefined for a type that a later release added; its records are stored and synced all the same. */
function getDefinition<Type extends RecordType>(type: Type): RecordDefinition<RecordByType[Type]> | undefined {
  return RECORD_DEFINITIONS[type];
}

function isPresent(value: string | null): value is string {
  return Boolean(value);
}

export function getIndexedField(type: RecordType): string | undefined {
  return RECORD_DEFINITIONS[type].indexedField;
}

export function getIndexColumns<Type extends RecordType>(change: TypedRecord<Type>): IndexColumns {
  const definition = getDefinition(change.type);
  const record: RecordByType[RecordType] = change.record;
  return {
    roomId: 'roomId' in record ? record.roomId : null,
    fieldValue: definition?.indexedField ? change.record[definition.indexedField] : null,
    sortKey: definition?.getSortKey(change.record) ?? '',
    searchText: foldText(definition?.getSearchFields?.(change.record).filter(isPresent).join(' ') ?? ''),
    fileUrls: definition?.getFileUrls?.(change.record).filter(isPresent) ?? [],
  };
}
