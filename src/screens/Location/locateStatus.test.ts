import { addSeconds } from 'date-fns';

import { getLocateStatus } from './locateStatus';

const REQUEST = {
  requestedAt: '2027-01-10T15:00:00Z',
  nextAllowedAt: '2027-01-10T15:01:00Z',
};

test.each([
  [-5, false, 'waiting', 60],
  [18, false, 'waiting', 42],
  [18, true, 'idle', 42],
  [60, false, 'waiting', 0],
  [89, false, 'waiting', 0],
  [90, false, 'timedOut', 0],
  [90, true, 'idle', 0],
  [900, false, 'idle', 0],
])(
  'after %i s with isAnswered %s the phase is %s and the cooldown %i s',
  (elapsedSec, isAnswered, phase, cooldownSec) => {
    const now = addSeconds(REQUEST.requestedAt, elapsedSec);

    expect(getLocateStatus({ ...REQUEST, isAnswered }, now)).toEqual({
      phase,
      cooldownSec,
    });
  },
);
