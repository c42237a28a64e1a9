export const SAMPLE_ROOM_IDS = {
  kitchen: '5734bddf-4ca6-456f-baa4-c6482233c606',
  utility: '0723cce7-9666-48df-9cf8-8a82d1961d57',
  hall: '584bf691-ab7d-4dae-9468-d8a85ba4231e',
  livingRoom: '81cdd009-55d1-4c59-95c1-d5ee8a08d34c',
  study: 'bb9921e6-6afe-4d55-a4f9-acd3fcc6f02b',
  mainBedroom: '31649d45-ba76-4bd4-b78b-5733091ecd1b',
  secondBedroom: 'a96eac74-ff2e-4194-9d2e-b9ad1a64e6ff',
  bathroom: 'c1d3cdfd-02b9-4499-a4c8-5dd1bdef3110',
  landing: 'd565e3e2-36f0-471f-8ae7-f869597c01e3',
} as const;
