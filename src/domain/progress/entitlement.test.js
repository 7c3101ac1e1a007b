import { applyExpiry, canImportSong, NO_ENTITLEMENT } from './entitlement';

const IMPORTED = { source: 'import', status: 'ready' };
const ACTIVE = { active: true, productId: 'yearly', expiresAt: '2027-02-01T00:00:00Z' };

describe('canImportSong', () => {
  it('refuses a fourth song without a subscription', () => {
    const songs = [IMPORTED, IMPORTED, { ...IMPORTED, status: 'processing' }];

    expect(canImportSong(songs, NO_ENTITLEMENT)).toBe(false);
  });

  it('counts neither failed nor built-in songs', () => {
    const uncountedSongs = [
      { ...IMPORTED, status: 'failed' },
      { ...IMPORTED, source: 'builtin' },
    ];

    expect(canImportSong([IMPORTED, IMPORTED, ...uncountedSongs], NO_ENTITLEMENT)).toBe(true);
  });

  it('has no limit with a subscription', () => {
    expect(canImportSong(Array(50).fill(IMPORTED), ACTIVE)).toBe(true);
  });
});

describe('applyExpiry', () => {
  it('is active until the expiry time', () => {
    expect(applyExpiry(ACTIVE, new Date('2027-01-31T23:59:59Z')).active).toBe(true);
    expect(applyExpiry(ACTIVE, new Date('2027-02-01T00:00:00Z')).active).toBe(false);
  });
});
