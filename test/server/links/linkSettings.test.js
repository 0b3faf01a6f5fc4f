import { describe, expect, test } from 'vitest';
import { readResetSchedule, resetsAround } from '../../../server/src/platform/fix/resetSchedule.js';
import { LINK_SETTINGS, linkConfigsIn } from '../../../server/src/platform/links/linkSettings.js';
import { readSettings } from '../../../server/src/platform/runtime/settings.js';

describe('settings', () => {
  test.each([
    [undefined, '', 30],
    ['postgres://localhost/brolga', '', 5],
    [undefined, '&heartbeat=10', 10],
    ['postgres://localhost/brolga', '&heartbeat=30', 30],
  ])('the heartbeat is short only where another process could take over: %s %s', (DATABASE_URL, option, seconds) => {
    const config = LINK_SETTINGS.BROLGA_US_BROKER_URL.parse(`fixs://broker.example:1?sender=A&target=B${option}`);
    expect(linkConfigsIn({ DATABASE_URL, BROLGA_US_BROKER_URL: config })).toMatchObject([
      { heartbeatSeconds: seconds },
    ]);
  });

  test.each([
    ['fix://u:hunter2@broker.example:1?sender=A&target=B', 'only over TLS'],
    ['fixs://u:hunter2@broker.example?sender=A&target=B', 'write it as'],
    ['fixs://u:hunter2%@broker.example:1?sender=A&target=B', 'percent-encoded'],
    ['fixs://u:hunter2@broker.example:1?sender=A', 'target is needed'],
    ['fixs://broker.example:1?sender=A&target=B&verison=4.2', 'verison'],
    ['fixs://broker.example:1?sender=A&target=B&version=5.0', 'version must be 4.2 or 4.4'],
    ['fixs://broker.example:1?sender=A&target=B&version=4.2&exercises=yes', 'exercises needs version 4.4'],
    ['fixs://broker.example:1?sender=A&target=B&reset=17:00@Nowhere', 'reset must be'],
    ['fixs://broker.example:1?sender=A%0135=D&target=B', 'sender must be plain ASCII'],
    ['fixs://broker.example:1?sender=A&target=B&ca_file=/no/such/file', 'ca_file could not be read'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&signature=kraken', 'needs a username, a secret'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&secret=hunter2', 'only with signature'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&order_fields=44=1', 'cannot change field 44'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&order_fields=38=', 'cannot change field 38'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&order_fields=40=1', 'cannot change field 40'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&logon_fields=141=Y', 'cannot change field 141'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&account={numbr}', 'account may contain'],
    ['fixs://u:hunter2@broker.example:1?sender=A&target=B&reset=Mun,16:00@UTC', 'reset must be'],
  ])('%s is refused with its cause, and without its password', (url, cause) => {
    const { message } = LINK_SETTINGS.BROLGA_US_BROKER_URL.safeParse(url).error.issues[0];
    expect(message).toContain(cause);
    expect(message).not.toContain('hunter2');
  });

  test('each missing connection is named', () => {
    expect(() => readSettings(LINK_SETTINGS, {})).toThrow(
      /US_BROKER.*ASX_BROKER.*CRYPTO_PROVIDER.*US_FEED.*ASX_FEED.*CRYPTO_FEED/s,
    );
  });

  test.each([
    ['Mon,16:00-16:30@America/New_York', ['03-08T21:00', '03-08T21:30', '03-15T20:00']],
    ['friday 17:00@UTC', ['03-12T17:00', undefined, '03-19T17:00']],
    ['20:20-03:30@America/New_York', ['03-14T01:20', '03-14T07:30', '03-15T00:20']],
  ])('reset=%s', (text, expected) => {
    const { last, reopens, next } = resetsAround(new Date('2027-03-14T12:00:00Z'), readResetSchedule(text));
    expect([last, reopens, next].map(time => time?.toISOString().slice(5, 16))).toEqual(expected);
  });

  test("a reset time follows its zone's daylight saving", () => {
    expect(resetsAround(new Date('2027-03-14T12:00:00Z'), { hour: 17, minute: 0, zone: 'America/New_York' })).toEqual({
      last: new Date('2027-03-13T22:00:00Z'),
      next: new Date('2027-03-14T21:00:00Z'),
    });
  });
});
