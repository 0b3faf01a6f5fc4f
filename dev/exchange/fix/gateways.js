import { LINK_SETTINGS, LINKS, settingOf } from '../../../server/src/platform/links/linkSettings.js';
import { rejectBody } from '../../../server/src/platform/fix/problems.js';
import { Type } from '../../../server/src/platform/fix/tags.js';
import { createSymbology } from '../../../server/src/platform/links/symbology.js';
import { createFeedGateway } from './feedGateway.js';
import { createOrderGateway } from './orderGateway.js';

const SOURCE = 'Sandbox exchange (simulated)';

// The venues differ as real ones do, so that ordinary use exercises both versions and both ways of sizing an order.
const VENUES = {
  us_broker: { amounts: 'yes', exercises: 'yes', expire_time: 'yes', extended_session: 'ALL' },
  asx_broker: { version: '4.2', expire_time: 'yes' },
  crypto_provider: { amounts: 'yes', expire_time: 'yes' },
  us_feed: { source: SOURCE },
  asx_feed: { source: SOURCE, version: '4.2' },
  crypto_feed: { source: SOURCE },
};

/** The settings that point a Brolga server at an exchange on `port`. `options` are added to every address. */
export function linkSettingsFor(port, options = {}) {
  const urlOf = ({ name }) =>
    `fix://127.0.0.1:${port}?${new URLSearchParams({ sender: 'BROLGA', target: name.toUpperCase(), ...VENUES[name], ...options })}`;
  return Object.fromEntries(LINKS.filter(link => VENUES[link.name]).map(link => [settingOf(link), urlOf(link)]));
}

function createGateway(exchange, config) {
  const gateway = (config.kind === 'orders' ? createOrderGateway : createFeedGateway)(exchange, config);
  const symbology = createSymbology(config);

  function handle(message) {
    if (!message.get('Symbol') || symbology.read(message)) return gateway.handlers[message.type](message);
    const body = rejectBody(message, { BusinessRejectReason: 2, Text: 'Unknown security' });
    gateway.store.stage([{ type: Type.BusinessMessageReject, body }]);
    return gateway.session.flush();
  }

  gateway.app = {
    takes: Object.keys(gateway.handlers),
    onLogon() {
      gateway.onLogon?.();
      gateway.session.flush();
    },
    receive(messages, save) {
      messages.filter(message => !message.problem).forEach(handle);
      save();
    },
  };
  return gateway;
}

/** The far end of each of those links. `validatorOf(config)` may give a check for every message that arrives. */
export const createGateways = (exchange, validatorOf) =>
  Object.entries(linkSettingsFor(1)).map(([setting, url]) => {
    const theirs = LINK_SETTINGS[setting].parse(url);
    return createGateway(exchange, {
      ...theirs,
      sender: theirs.target,
      target: theirs.sender,
      validate: validatorOf?.(theirs),
    });
  });
