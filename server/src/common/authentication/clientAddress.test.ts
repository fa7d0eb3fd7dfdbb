import { expect, it } from 'vitest';
import { getClientAddress } from './clientAddress';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['not an address', 'unknown'],
])('converts %s to %s', (ip, expectedAddress) => {
  expect(getClientAddress({ ip })).toBe(expectedAddress);
});

it('treats one IPv6 /64 network as one client', () => {
  expect(getClientAddress({ ip: '2001:db8:0:1::1' })).toBe(
    getClientAddress({ ip: '2001:db8:0:1:ffff::2' })
  );
});

it('distinguishes IPv6 /64 networks', () => {
  expect(getClientAddress({ ip: '2001:db8:0:1::1' })).not.toBe(
    getClientAddress({ ip: '2001:db8:0:2::1' })
  );
});
