import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import PostalMime from 'postal-mime';

// Brolga asks for TLS only of an address that may be another machine's. This one is reserved for examples.
const ADDRESS = '192.0.2.25';
const NOBODY = 65534;

const SERVICES = `
${ADDRESS}:587 inet n - n - - smtpd
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
tlsmgr unix - - n 1000? 1 tlsmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
anvil unix - - n - 1 anvil
virtual unix - n n - - virtual
postlog unix-dgram n - n - 1 postlogd
`;

// Even relayed mail goes to the one mailbox: there is no SMTP client among the services.
const settingsIn = folder => `
compatibility_level = 3.6
queue_directory = ${folder}/spool
data_directory = ${folder}/data
maillog_file_prefixes = ${folder}
maillog_file = ${folder}/log
myhostname = mail.brolga.test
mynetworks = ${ADDRESS}
mydestination =
alias_maps =
local_recipient_maps =
inet_protocols = ipv4
smtpd_peername_lookup = no
smtpd_relay_restrictions = permit_mynetworks, reject_unauth_destination
smtpd_tls_security_level = encrypt
smtpd_tls_received_header = yes
smtpd_tls_chain_files = ${folder}/key.pem, ${folder}/cert.pem
default_transport = virtual
virtual_mailbox_domains = brolga.test
virtual_mailbox_base = ${folder}/mail
virtual_mailbox_maps = inline:{ sam@customer.test=inbox/ }
virtual_uid_maps = static:${NOBODY}
virtual_gid_maps = static:${NOBODY}
`;

const run = (program, ...args) => execFileSync(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });

/** Debian's Postfix, with its configuration, spool and one mailbox in a temporary folder. */
export function preparePostfix() {
  assert.deepEqual(os.networkInterfaces(), {}, 'This needs a network of its own: use "npm run test:mail"');
  run('postconf', '-d', 'mail_version');
  run('ip', 'link', 'set', 'lo', 'up');
  run('ip', 'address', 'add', ADDRESS, 'dev', 'lo');

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-postfix-'));
  const at = name => path.join(folder, name);
  fs.chmodSync(folder, 0o755);
  for (const name of ['config', 'spool', 'mail']) fs.mkdirSync(at(name));
  fs.chownSync(at('mail'), NOBODY, NOBODY);
  fs.writeFileSync(at('config/master.cf'), SERVICES);
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=postfix -addext subjectAltName=IP:${ADDRESS}`;
  run('openssl', ...request.split(' '), '-keyout', at('key.pem'), '-out', at('cert.pem'));

  let isRunning = false;
  function stop() {
    if (isRunning) run('postfix', '-c', at('config'), 'stop');
    isRunning = false;
  }

  return {
    env: { BROLGA_SMTP_URL: `smtp://${ADDRESS}:587`, BROLGA_SMTP_CA_FILE: at('cert.pem') },
    log: () => (fs.existsSync(at('log')) ? fs.readFileSync(at('log'), 'utf8') : ''),
    /** `changes` are lines of main.cf. */
    restart(...changes) {
      stop();
      fs.writeFileSync(at('config/main.cf'), settingsIn(folder));
      if (changes.length > 0) run('postconf', '-c', at('config'), '-e', ...changes);
      // Postfix waits for a file that has only just been written to settle.
      fs.utimesSync(at('config/main.cf'), 0, 0);
      run('postfix', '-c', at('config'), 'start');
      isRunning = true;
    },
    delivered() {
      const inbox = at('mail/inbox/new');
      const names = fs.existsSync(inbox) ? fs.readdirSync(inbox) : [];
      return Promise.all(names.map(name => PostalMime.parse(fs.readFileSync(path.join(inbox, name)))));
    },
    remove() {
      stop();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
