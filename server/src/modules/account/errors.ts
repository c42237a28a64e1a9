import { HttpError } from '../../http/errors.js';

export function createAccountDeletedError(): HttpError {
  return new HttpError(410, 'account_deleted', 'The account was deleted');
}
