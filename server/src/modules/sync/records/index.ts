import type { z } from 'zod';

import { applianceSchema } from './appliance.js';
import { chatMessageSchema } from './chatMessage.js';
import { costLineSchema } from './costLine.js';
import { documentSchema } from './document.js';
import { eventSchema } from './event.js';
import { fixRequestSchema } from './fixRequest.js';
import { fixtureSchema } from './fixture.js';
import { furnitureItemSchema } from './furnitureItem.js';
import { homeSchema } from './home.js';
import { inboxMessageSchema } from './inboxMessage.js';
import { reminderSchema } from './reminder.js';
import { renovationIdeaSchema } from './renovationIdea.js';
import { roomSchema } from './room.js';
import { roomPhotoSchema } from './roomPhoto.js';
import { senderPermissionSchema } from './senderPermission.js';

export const RECORD_SCHEMAS = {
  home: homeSchema,
  room: roomSchema,
  roomPhoto: roomPhotoSchema,
  fixture: fixtureSchema,
  appliance: applianceSchema,
  document: documentSchema,
  reminder: reminderSchema,
  event: eventSchema,
  chatMessage: chatMessageSchema,
  senderPermission: senderPermissionSchema,
  inboxMessage: inboxMessageSchema,
  fixRequest: fixRequestSchema,
  renovationIdea: renovationIdeaSchema,
  furnitureItem: furnitureItemSchema,
  costLine: costLineSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordByType = { [Type in RecordType]: z.output<(typeof RECORD_SCHEMAS)[Type]> };
export type SyncRecord = RecordByType[RecordType];
export type Change = { [Type in RecordType]: { type: Type; record: RecordByType[Type] } }[RecordType];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, type);
}
