import fs from 'node:fs';
import { expect, it } from 'vitest';

const dependenciesOf = folder =>
  JSON.parse(fs.readFileSync(new URL(`../../../${folder}/package.json`, import.meta.url))).dependencies;

it("installs core's dependencies with the package, which holds core as plain files", () => {
  expect(dependenciesOf('.')).toMatchObject(dependenciesOf('core'));
});
