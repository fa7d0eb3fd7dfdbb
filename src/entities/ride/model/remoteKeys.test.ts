import { assignRemoteKey } from './remoteKeys';

it('takes an assigned key away from its previous action', () => {
  const keys = assignRemoteKey({ nextNote: 'F1', resetPartial: 'F6' }, 'switchMode', 'F6');

  expect(keys).toEqual({ nextNote: 'F1', switchMode: 'F6' });
});

it('removes the key of an action for null', () => {
  expect(assignRemoteKey({ nextNote: 'F1', resetPartial: 'F6' }, 'nextNote', null)).toEqual({
    resetPartial: 'F6',
  });
});
