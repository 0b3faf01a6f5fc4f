import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** A self-signed certificate for `name`, such as IP:127.0.0.1, whose `file` lasts as long as the test. */
export function makeCertificate(name) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-tls-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const [keyFile, file] = ['key', 'cert'].map(each => path.join(folder, each));
  const request = `req -x509 -newkey ed25519 -nodes -subj /CN=venue -addext subjectAltName=${name}`;
  execFileSync('openssl', [...request.split(' '), '-keyout', keyFile, '-out', file], { stdio: 'ignore' });
  return { file, key: fs.readFileSync(keyFile), cert: fs.readFileSync(file) };
}
