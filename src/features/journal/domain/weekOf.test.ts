import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** A running process cannot change its time zone, so each zone gets its own. */
function weeksIn(zone, instants) {
  const script = `const { weekOf } = require(${JSON.stringify(join(__dirname, 'weekOf.ts'))});
    console.log(JSON.stringify(${JSON.stringify(instants)}.map((at) => weekOf({ startedAt: Date.parse(at) }))));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: zone },
  });
  return JSON.parse(output);
}

// Each case: when a session started, its week, and when that week began.
const ZONES = {
  'America/Los_Angeles': [
    ['2027-01-01T00:00:00-08:00', '2026-W53', '2026-12-28T00:00:00-08:00'],
    ['2027-01-03T23:59:59-08:00', '2026-W53', '2026-12-28T00:00:00-08:00'],
    ['2027-01-04T00:00:00-08:00', '2027-W01', '2027-01-04T00:00:00-08:00'],
    ['2025-12-29T09:00:00-08:00', '2026-W01', '2025-12-29T00:00:00-08:00'],
    ['2027-03-14T23:59:59-07:00', '2027-W10', '2027-03-08T00:00:00-08:00'],
    ['2027-03-15T00:00:00-07:00', '2027-W11', '2027-03-15T00:00:00-07:00'],
    ['2027-11-07T23:59:59-08:00', '2027-W44', '2027-11-01T00:00:00-07:00'],
  ],
  'Pacific/Auckland': [
    ['2027-01-03T23:59:59+13:00', '2026-W53', '2026-12-28T00:00:00+13:00'],
    ['2027-01-04T00:00:00+13:00', '2027-W01', '2027-01-04T00:00:00+13:00'],
    ['2027-04-04T23:59:59+12:00', '2027-W13', '2027-03-29T00:00:00+13:00'],
    ['2027-04-05T00:00:00+12:00', '2027-W14', '2027-04-05T00:00:00+12:00'],
    ['2027-09-26T23:59:59+13:00', '2027-W38', '2027-09-20T00:00:00+12:00'],
    ['2027-09-27T00:00:00+13:00', '2027-W39', '2027-09-27T00:00:00+13:00'],
  ],
};

test.each(Object.entries(ZONES))(
  'in %s, weeks turn at local midnight through New Year and daylight saving',
  (zone, cases) => {
    expect(
      weeksIn(
        zone,
        cases.map(([at]) => at),
      ),
    ).toEqual(cases.map(([, key, monday]) => ({ key, startsAt: Date.parse(monday) })));
  },
);
