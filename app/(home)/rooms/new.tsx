export { AddRoomScreen as default } from '@/components/rooms/AddRoomScreen';
