import { backend } from './support/app';
import { downloadFile } from '../../app/src/services/api/download';
import { tokens } from '../../app/src/services/api/tokens';
import { files } from './support/phoneFiles';

const CSV = { status: 200, type: 'text/csv; charset=utf-8' };
const save = () => downloadFile('/report.csv', 'gains 2026/27.csv');

beforeEach(() => {
  files.download.mockResolvedValue(CSV);
  return tokens.keep(backend.startSession());
});

afterEach(() => expect([...files.cache]).toEqual([]));

test('a report is saved under a safe name and its type, after renewing a token that had expired', async () => {
  files.download.mockResolvedValueOnce({ status: 401, body: { code: 'unauthorized', message: 'Sign in' } });
  expect(await save()).toBe(true);
  expect(files.saved).toEqual([{ fileName: 'gains_2026_27.csv', mimeType: 'text/csv' }]);
  expect(files.download).toHaveBeenLastCalledWith('http://localhost:3000/v1/report.csv', {
    Authorization: `Bearer ${backend.state.sessions[0].access_token}`,
  });
});

test('backing out of the save dialog is no error, and a failed save is one', async () => {
  files.saving = 'cancelled';
  expect(await save()).toBe(false);
  files.saving = 'fails';
  await expect(save()).rejects.toThrow('No space left');
});

test("the server's refusal or a broken download is reported, and never saved as the file", async () => {
  files.download.mockResolvedValueOnce({ status: 404, body: { code: 'not_found', message: 'No such report' } });
  await expect(save()).rejects.toThrow('No such report');
  files.download.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(save()).rejects.toMatchObject({ code: 'offline' });
  expect(files.saved).toEqual([]);
});
