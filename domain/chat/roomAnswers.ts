import { formatArea, formatDimensions } from '@/domain/numbers';
import { getFloorName } from '@/domain/rooms/floors';
import { countOpenings, getTotalArea } from '@/domain/rooms/measurements';
import type { OpeningKind } from '@/domain/rooms/openings';
import { t } from '@/i18n';
import type { Fixture, Room } from '@/types/records';

import { countDistinctOpenings, sumOpenings } from './countOpenings';
import { shortenText } from '@/domain/shortenText';
import type { ChatAnswer, NamedFixtureKind, Scope } from './types';

/** Longer lists are left out, so that an answer fits the panel. */
const MAX_LISTED_ROOMS = 12;
const MAX_LISTED_FIXTURES = 10;
const MAX_NOTE_LENGTH = 300;

interface Selection {
  subject: string;
  rooms: readonly Room[];
  roomId: string | null;
}

function describeFloor(floor: number): string {
  return getFloorName(floor).toLowerCase();
}

export function selectRooms(scope: Scope, rooms: readonly Room[]): Selection {
  if (scope.kind === 'room') return { subject: scope.room.name, rooms: [scope.room], roomId: scope.room.id };
  if (scope.kind === 'home') return { subject: t('chat.answers.home'), rooms, roomId: null };
  const subject = t('chat.answers.floor', { floor: describeFloor(scope.floor) });
  return { subject, rooms: rooms.filter(({ floor }) => floor === scope.floor), roomId: null };
}

function describeCount(subject: string, amount: string, items: string[]): string {
  if (items.length < 2 || items.length > MAX_LISTED_ROOMS) return t('chat.answers.count', { subject, amount });
  return t('chat.answers.countByRoom', { subject, amount, list: items.join(', ') });
}

export function answerOpeningCount(kind: OpeningKind, { subject, rooms, roomId }: Selection): ChatAnswer {
  const count = countDistinctOpenings(rooms, kind);
  const amount = t(`chat.counts.${kind}`, { count });
  if (count !== sumOpenings(rooms, kind)) return { text: t('chat.answers.sharedDoors', { subject, amount }) };
  const items = rooms
    .filter((room) => countOpenings(room, kind) > 0)
    .map((room) => `${room.name}\u00A0(${countOpenings(room, kind)})`);
  return { text: describeCount(subject, amount, items), roomId };
}

export function answerRoomCount({ subject, rooms }: Selection): ChatAnswer {
  const names = rooms.map(({ name }) => name);
  return { text: describeCount(subject, t('chat.counts.room', { count: rooms.length }), names) };
}

export function answerArea({ subject, rooms, roomId }: Selection): ChatAnswer {
  const area = formatArea(getTotalArea(rooms));
  const room = rooms.find(({ id }) => id === roomId);
  const text = room
    ? t('chat.answers.roomArea', { subject, area, dimensions: formatDimensions(room.widthM, room.lengthM) })
    : t('chat.answers.totalArea', { subject, area, amount: t('chat.counts.room', { count: rooms.length }) });
  return { text, roomId };
}

export function answerLargestRoom(rooms: readonly Room[]): ChatAnswer {
  const areaM2 = Math.max(...rooms.map((room) => room.areaM2));
  const largest = rooms.filter((room) => room.areaM2 === areaM2).slice(0, MAX_LISTED_ROOMS);
  const values = { name: largest.map(({ name }) => name).join(', '), area: formatArea(areaM2) };
  const text = t(largest.length > 1 ? 'chat.answers.largestRooms' : 'chat.answers.largestRoom', values);
  return { text, roomId: largest[0]?.id };
}

export function answerRoomLocation({ id, name, floor }: Room): ChatAnswer {
  return { text: t('chat.answers.roomLocation', { name, floor: describeFloor(floor) }), roomId: id };
}

export function answerFixtureLocation(kind: NamedFixtureKind, fixtures: Fixture[], rooms: readonly Room[]): ChatAnswer {
  const fixtureName = t(`chat.fixtures.${kind}`);
  if (fixtures.length === 0) return { text: t('chat.answers.fixtureMissing', { fixture: fixtureName }) };

  const entries = fixtures
    .slice(0, MAX_LISTED_FIXTURES)
    .map((fixture) => ({ fixture, room: rooms.find(({ id }) => id === fixture.roomId) }));
  const lines = entries.map(({ fixture, room }, index) => {
    const location = room
      ? t(index === 0 ? 'chat.answers.fixtureInRoom' : 'chat.answers.anotherFixtureInRoom', {
          fixture: fixtureName,
          room: room.name,
          floor: describeFloor(room.floor),
        })
      : t(index === 0 ? 'chat.answers.fixtureWithoutRoom' : 'chat.answers.anotherFixtureWithoutRoom', {
          fixture: fixtureName,
        });
    const note = shortenText(fixture.note.trim(), MAX_NOTE_LENGTH);
    return note ? `${location} ${t('chat.answers.fixtureNote', { note })}` : location;
  });
  const target = entries.find(({ room }) => room);
  return { text: lines.join('\n'), roomId: target?.room?.id, fixtureId: target?.fixture.id };
}
