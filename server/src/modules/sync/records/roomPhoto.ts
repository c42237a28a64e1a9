import { fileUrlSchema, idSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const roomPhotoSchema = baseRecordSchema
  .extend({ roomId: idSchema, fileUrl: fileUrlSchema })
  .meta({ id: 'RoomPhoto' });
