import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { appWalls } from '../../../scripts/lint/appWalls.js';

const config = [{ languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } }, ...appWalls];
const problemsIn = (file, code) => new Linter().verify(code, config, `app/src/${file}`).map(({ message }) => message);

test.each([
  ['features/cash/A.jsx', "import { a } from '../accounts/masking';", /public file/],
  ['features/cash/A.jsx', "import { a } from '../../features/plans';", /public file/],
  ['features/etfs/fund/A.jsx', "import { a } from '../../instrument/queries';", /public file/],
  ['features/baskets/index.js', "import('../plans/InvestNow');", /public file/],
  ['App.jsx', "import { a } from './features/auth/LockGate';", /public file/],
  ['features/accounts/A.jsx', "import { a } from '../cash';", /only those above it/],
  ['features/etfs/fund/A.jsx', "export { a } from '../../plans';", /only those above it/],
  ['features/cash/A.jsx', "openPath('/cash');", /comes from pathTo/],
  ['features/cash/A.jsx', '<A path="/cash" />;', /comes from pathTo/],
  ['features/cash/A.jsx', 'const path = `/${kind}/new`;', /comes from pathTo/],
  ['features/cash/queries.js', 'openPath(`/transfers/${id}`);', /comes from pathTo/],
  ['features/cash/A.jsx', 'openPath(`${pathTo.cash()}/yield`);', /comes from pathTo/],
  ['features/cash/A.jsx', 'pathTo.depsoit();', /no such path/],
  ['features/cash/index.js', "screen('depsoit');", /no such path/],
  ['features/cash/A.jsx', "import { api } from '../../services/api';", /calls the API/],
  ['features/cash/A.jsx', "import { useAccountPart } from '../accounts';", /calls the API/],
  ['features/home/A.jsx', '<Slot name="home.prompt" />;', /no such slot/],
  ['features/home/A.jsx', "slotEntries('home_prompts');", /no such slot/],
  ['features/cash/index.js', "export default { slots: { 'rail.item': [] } };", /no such slot/],
])('lint refuses in %s: %s', (file, code, message) => {
  expect(problemsIn(file, code)).toEqual([expect.stringMatching(message)]);
});

test.each([
  ['features/etfs/fund/A.jsx', "import '../../instrument'; import '../browse/FundName'; import '../../../shared';"],
  ['features/home/A.jsx', '<Slot name="home.prompts" onPress={() => openPath(pathTo.deposit())} />;'],
  ['features/cash/queries.js', "import { api } from '../../services/api'; api.get('/transfers');"],
])('lint allows in %s: %s', (file, code) => {
  expect(problemsIn(file, code)).toEqual([]);
});
