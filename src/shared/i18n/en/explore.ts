export const explore = {
  kinds: { route: 'Route', track: 'Track', place: 'Place' },
  positionUnavailable: 'Can’t find your position. Check that location is on for Dustbook.',
  share: {
    distanceAway: '{{distance}} away',
    riders_one: '{{ridersCount}} of 1 rider',
    riders_other: '{{ridersCount}} of {{count}} riders',
    capacityUsed: 'Slots taken',
    own: 'Yours',
    full: 'Full',
    joined: { track: 'Added', place: 'Going' },
    view: { track: 'View track', place: 'View place' },
    join: { track: 'Use track', place: 'I’m going' },
    joinedMessage: { track: 'Added to your Routes tab', place: 'You’re counted in' },
    copyPending: 'Your copy arrives in Routes with the next sync',
  },
};

export const exploreErrors = {
  share_full: 'This is full now. Another rider took the last slot.',
  own_share: 'You shared this yourself.',
  not_enough_tracks: 'Add more tracks before publishing',
  copy_not_shareable: 'This came from another rider, so you can’t share it again.',
  already_shared: 'This is already shared with the same riders.',
  capacity_below_riders: 'More riders than that have already joined.',
  trim_too_long: 'Too little of the track is left to share. Hide less of it.',
  own_account: 'You can’t block yourself.',
  target_not_synced: 'This has not reached the server yet. Try again when it has synced.',
};
