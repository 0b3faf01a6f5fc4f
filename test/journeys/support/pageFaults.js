import { expect } from '@playwright/test';
import axe from 'axe-core';
import { UNFINISHED_TEXT } from '../../support/unfinishedText.js';
import { openScreen } from './screens.js';

async function accessibilityFaults() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function textFaults(unfinished) {
  const scrollsSideways = element =>
    Boolean(element) && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll('#root *:not([inert] *)')].flatMap(element => {
    const ownText = [...element.childNodes].map(node => node.nodeValue).join('');
    const words = `${ownText} ${element.ariaLabel ?? ''} ${element.placeholder ?? ''}`.trim();
    if (!words) return [];
    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) return `off the edge: ${words}`;
    return unfinished.test(words) ? `unfinished text: ${words}` : [];
  });
}

/** Words and figures that break across lines, because their box is narrower than they are. */
function brokenWords() {
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const faults = [];
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (node.parentElement.closest('[inert]')) continue;
    // Addresses and references are longer than any word, and may break.
    for (const { 0: word, index } of node.nodeValue.matchAll(/(?<![\w,.@])[\w,.]{2,16}(?![\w,.@])/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(line => line.top)).size > 1) faults.push(`broken: ${word}`);
    }
  }
  return faults;
}

/** Opens each path in turn, and lists what is inaccessible, off the edge, broken or without its words. */
export async function faultsOn(page, paths, { onlyText = false } = {}) {
  await page.getByRole('button').first().waitFor();
  if (!onlyText) await page.evaluate(axe.source);
  const faults = [];
  for (const path of paths) {
    await openScreen(page, path);
    expect.soft(new URL(page.url()).pathname).toBe(path.split('?')[0]);
    const found = [
      ...(onlyText ? [] : await page.evaluate(accessibilityFaults)),
      ...(await page.evaluate(brokenWords)),
      ...(await page.evaluate(textFaults, UNFINISHED_TEXT)),
    ];
    faults.push(...found.map(fault => `${path} ${fault}`));
  }
  return faults;
}
