import { DRAWING_TOOLS } from '#core/charts/drawingTools';
import { INDICATORS } from '#core/charts/indicatorTable';
import { MAX_INDICATORS } from '#core/charts/layout';
import { DESKTOP, expect, test } from './support/fixtures.js';
import { paintedOn, watchPainting } from './support/painting.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const savedLayout = async investor => (await investor.get('/charts/BTC-USD')).body;

/** Opens the full-screen chart. `at` turns shares of its width and height into a place on the page. */
async function openChart(page, signIn) {
  const investor = await signIn('/charts/BTC-USD', {});
  const chart = page.getByRole('img', { name: /price chart/ });
  const box = await chart.boundingBox();
  return { investor, chart, at: (across, down) => [box.x + box.width * across, box.y + box.height * down] };
}

async function dragMouse(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  await page.mouse.up();
}

const VOLUME_OPACITY = 0.35;
const candlesInView = async page => (await paintedOn(page)).filter(({ opacity }) => opacity === VOLUME_OPACITY).length;
const wordsOn = async (page, isWanted) =>
  (await paintedOn(page)).filter(call => call.name === 'fillText' && isWanted(call)).map(({ values }) => values[0]);
const lastPrice = async page => (await wordsOn(page, ({ font }) => font.includes('SemiBold')))[0];
const timesInView = page => wordsOn(page, ({ values }) => /^\d+(:\d\d| [A-Z][a-z]+)$/.test(values[0]));

/** The points of lines and the bars, leaving out the grid's rules. */
const plottedOn = async page =>
  (await paintedOn(page)).filter(({ name, values }) => name === 'lineTo' || (name === 'fillRect' && values[2] < 100));

test.beforeEach(({ page }) => watchPainting(page));

test.describe('with a mouse', () => {
  test.use({ viewport: DESKTOP });

  test('every indicator can be turned on, five at a time', async ({ page, signIn }) => {
    const { investor } = await openChart(page, signIn);
    await page.getByRole('button', { name: /^Indicators/ }).click();
    const adder = ({ name, id }) => page.getByLabel(`Add ${name} ${id}`, { exact: true });
    const all = [...INDICATORS.values()];

    for (let start = 0; start < all.length; start += MAX_INDICATORS) {
      const some = all.slice(start, start + MAX_INDICATORS);
      for (const indicator of some) {
        const { id } = indicator;
        const before = await plottedOn(page);
        await adder(indicator).dispatchEvent('click');
        expect(await page.getByTestId(`legend-${id}`).textContent(), id).not.toMatch(/NaN|Infinity|–/);
        const drawn = await plottedOn(page);
        expect(drawn.length, id).toBeGreaterThan(before.length + 1);
        expect(drawn.flatMap(({ values }) => values).every(Number.isFinite), id).toBe(true);
      }
      if (start === 0) await expect(adder(all.at(-1))).toBeDisabled();
      for (const { id } of some) await page.getByLabel(new RegExp(`^Remove ${id}\\b`)).dispatchEvent('click');
      await expect(page.getByTestId(/^legend-/)).toHaveCount(0);
    }

    await page.getByRole('dialog').getByRole('searchbox').fill('relative str');
    await page.getByRole('dialog').getByRole('button', { name: /^Add / }).click();
    await button(page, 'Edit RSI 14').click();
    await page.getByLabel('Period').fill('1');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Enter a whole number from 2 to 400')).toBeVisible();
    await page.getByLabel('Period').fill('9');
    await button(page, 'Apply').click();
    await expect.poll(async () => (await savedLayout(investor)).indicators).toEqual(['RSI(9)']);
  });

  test("an open chart follows a split, and its next save keeps another device's drawing", async ({
    page,
    signIn,
    brolga,
  }) => {
    const investor = await brolga.investor();
    const draw = (id, price) =>
      investor.patch('/charts/AMZN', { put_drawings: [{ id, tool: 'horizontal_line', points: [{ ts: 0, price }] }] });
    await brolga.pin('AMZN', '200');
    await draw('before', 200);
    await signIn('/charts/AMZN', investor);
    await expect.poll(() => lastPrice(page)).toBe('200.00');

    await brolga.ctx.operations.run('split', { symbol: 'AMZN', from: 1, to: 4 }, { actor: 'test' });
    await brolga.settle();
    await expect.poll(() => lastPrice(page)).toMatch(/^50\.00/);
    await page.getByRole('img', { name: /price chart/ }).press('End');
    await page.keyboard.press('ArrowRight');
    await expect(page.getByTestId('chart-readout')).toHaveText(/O\s*\d\d\.\d+\s*H\s*\d\d\.\d+.*C\s*50\.00/s);

    await draw('elsewhere', 51);
    await page.getByRole('button', { name: /^Indicators/ }).click();
    await page
      .getByLabel(/^Add .* RSI$/)
      .first()
      .dispatchEvent('click');
    await expect
      .poll(async () => (await investor.get('/charts/AMZN')).body)
      .toMatchObject({
        indicators: [expect.any(String)],
        drawings: [{ points: [{ price: 50 }] }, { points: [{ price: 51 }] }],
      });
    await expect(page.getByTestId('drawing-horizontal_line')).toHaveCount(2);
  });

  test('every tool draws, and is found again after a reload', async ({ page, signIn }) => {
    const { investor, at } = await openChart(page, signIn);
    const tools = [...DRAWING_TOOLS.values()];
    for (const [index, tool] of tools.entries()) {
      await button(page, 'Draw').dispatchEvent('click');
      await page.getByTestId(`tool-${tool.id}`).dispatchEvent('click');
      await expect(page.getByRole('dialog')).toBeHidden();
      for (let point = 0; point < tool.pointCount; point += 1) {
        await page.mouse.click(...at(0.04 + index * 0.03 + point * 0.04, point % 2 ? 0.25 : 0.5 + point * 0.03));
      }
      if (tool.id !== 'text') continue;
      await page.getByRole('textbox', { name: 'Text' }).fill('<b>Support</b>');
      await button(page, 'Save').click();
    }
    await expect
      .poll(async () => (await savedLayout(investor)).drawings.map(({ tool }) => tool))
      .toEqual(tools.map(({ id }) => id));

    await page.reload();
    await expect(page.getByTestId('drawing-text')).toContainText('<b>Support</b>');
    for (const { id } of tools.filter(tool => tool.id !== 'text')) {
      expect(await page.getByTestId(`drawing-${id}`).innerHTML(), id).toMatch(/^(?!.*NaN).*d="M-?\d/);
    }
  });

  test('the chart zooms, loads older history, follows the price, and keeps a drawing made offline', async ({
    page,
    brolga,
    signIn,
    context,
  }) => {
    const { investor, chart, at } = await openChart(page, signIn);
    await page.getByRole('radio', { name: '1h' }).click();
    await brolga.pin('BTC-USD', '98765.43');
    await expect.poll(() => lastPrice(page)).toBe('98,765.43');

    const before = await candlesInView(page);
    await page.mouse.move(...at(0.5, 0.5));
    await expect(page.getByTestId('chart-readout')).toContainText(/O [\d,.]+ +H/);
    expect(await wordsOn(page, ({ values }) => /^[OHLC] [\d,.]+$/.test(values[0]))).toHaveLength(4);
    await page.mouse.wheel(0, 200);
    await expect.poll(() => candlesInView(page)).toBeGreaterThan(before * 1.3);

    const latest = await timesInView(page);
    expect(latest).not.toEqual([]);
    const older = page.waitForResponse(/candles.*cursor=/);
    await dragMouse(page, at(0.1, 0.5), at(0.9, 0.5));
    expect((await (await older).json()).items.length).toBeGreaterThan(0);
    await button(page, 'Go to the latest price').click();
    await expect.poll(() => timesInView(page)).toEqual(latest);

    await context.setOffline(true);
    await button(page, 'Draw').click();
    await button(page, 'Horizontal line').click();
    for (const key of ['ArrowUp', 'ArrowUp', 'Enter']) await chart.press(key);
    await expect(page.getByText('Kept on this device only')).toBeVisible();
    await context.setOffline(false);
    await expect.poll(async () => (await savedLayout(investor)).drawings).toHaveLength(1);
    await expect(page.getByText('Kept on this device only')).toBeHidden();

    const level = async () => (await savedLayout(investor)).drawings[0].points[0].price;
    const drawnAt = await level();
    const { y } = await page.getByTestId('drawing-horizontal_line').locator('circle').boundingBox();
    await dragMouse(page, [at(0.4, 0)[0], y + 5], [at(0.4, 0)[0], y - 80]);
    await expect.poll(level).toBeGreaterThan(drawnAt);
    await chart.press('Control+z');
    await expect.poll(level).toBe(drawnAt);
  });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a drawing is made, selected, moved, deleted and brought back, and a pinch zooms', async ({
    page,
    signIn,
    context,
  }) => {
    const { investor, at } = await openChart(page, signIn);
    const screen = await context.newCDPSession(page);
    const touch = (type, places) =>
      screen.send('Input.dispatchTouchEvent', { type, touchPoints: places.map(([x, y], id) => ({ x, y, id })) });
    async function slide(...fingers) {
      const after = share => fingers.map(([from, to]) => from.map((start, axis) => start + (to[axis] - start) * share));
      await touch('touchStart', after(0));
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) await touch('touchMove', after(share));
      // The browser takes a tap that follows a flick as stopping it, so the finger rests before it lifts.
      await page.waitForTimeout(200);
      await touch('touchEnd', []);
    }
    const points = async () => (await savedLayout(investor)).drawings[0]?.points;

    await button(page, 'Draw').tap();
    await button(page, 'Trend line').tap();
    await slide([at(0.2, 0.5), at(0.6, 0.3)]);
    await button(page, 'Done').tap();
    await expect.poll(points).toHaveLength(2);
    const drawn = await points();

    await page.touchscreen.tap(...at(0.4, 0.4));
    await expect(button(page, 'Delete Trend line')).toBeVisible();
    await slide([at(0.4, 0.4), at(0.5, 0.6)]);
    await expect.poll(points).not.toEqual(drawn);
    const moved = await points();
    expect(moved.map(({ ts, price }, index) => ts > drawn[index].ts && price < drawn[index].price)).toEqual([
      true,
      true,
    ]);

    await button(page, 'Delete Trend line').tap();
    await expect.poll(points).toBeUndefined();
    await button(page, 'Undo').tap();
    await expect.poll(points).toEqual(moved);

    const before = await candlesInView(page);
    await slide([at(0.35, 0.2), at(0.1, 0.2)], [at(0.5, 0.2), at(0.75, 0.2)]);
    await expect.poll(() => candlesInView(page)).toBeLessThan(before * 0.8);

    await touch('touchStart', [at(0.3, 0.2)]);
    await expect(page.getByTestId('chart-readout')).toBeVisible();
  });
});
