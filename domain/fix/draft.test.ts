import {
  createEmptyDraft,
  getReachableStep,
  getResumeStep,
  selectRecipient,
  selectServiceType,
  type DraftFields,
} from './draft';

const emptyDraft = createEmptyDraft('kitchen-id', new Date('2027-01-12T12:00:00Z'));
const completeDraft: DraftFields = {
  ...emptyDraft,
  category: 'plumbing',
  serviceType: 'trades',
  companyId: 'plumber-id',
  sharedRoomIds: ['kitchen-id'],
  isAddressShared: true,
  isEmailShared: true,
};
const nothingShared = { sharedRoomIds: [], isAddressShared: false, isEmailShared: false };

it('shares nothing in a new draft, not even the room with the problem', () => {
  expect(emptyDraft).toMatchObject(nothingShared);
});

it('clears the sharing choices when the company changes', () => {
  expect(selectRecipient(completeDraft, 'electrician-id')).toEqual({ companyId: 'electrician-id', ...nothingShared });
});

it('keeps the sharing choices when the same company is selected again', () => {
  expect(selectRecipient(completeDraft, 'plumber-id')).toEqual({});
});

it('clears the company when the service type changes', () => {
  expect(selectServiceType(completeDraft, 'movers')).toMatchObject({ serviceType: 'movers', companyId: null });
});

it('resumes at the first incomplete step', () => {
  const drafts = [emptyDraft, { ...completeDraft, companyId: null }, completeDraft];
  expect(drafts.map(getResumeStep)).toEqual(['problem', 'provider', 'sharing']);
});

it('reaches the last step only with a category and a service type', () => {
  const drafts = [emptyDraft, { ...completeDraft, serviceType: null }, completeDraft];
  expect(drafts.map((draft) => getReachableStep(draft, 'sharing'))).toEqual(['problem', 'provider', 'sharing']);
});
