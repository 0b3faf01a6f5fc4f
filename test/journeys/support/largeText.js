const SCALE = 1.5;

// The web build has no text size setting, so the built code is told of one, and marks the text that limits it.
const REWRITES = {
  'fontScale:1,': `fontScale:${SCALE},`,
  'allowFontScaling:!1': 'dataSet:{scale:1}',
  'maxFontSizeMultiplier:1.3': 'dataSet:{scale:1.3}',
};

function scaleStyles(scale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, at) {
    return insertRule.call(this, rule.replace(/(font-size|line-height):([\d.]+px)/g, '$1:calc($2 * var(--scale))'), at);
  };
  const scales = new CSSStyleSheet();
  scales.replaceSync(`:root{--scale:${scale}} [data-scale="1"]{--scale:1} [data-scale="1.3"]{--scale:1.3}`);
  document.adoptedStyleSheets.push(scales);
}

/** Makes text half as large again, as a phone's setting does. Gives the set of rewrites that have not applied yet. */
export async function enlargeText(page) {
  const unused = new Set(Object.keys(REWRITES));
  await page.addInitScript(scaleStyles, SCALE);
  await page.route('**/assets/*.js', async route => {
    let body = await (await route.fetch()).text();
    for (const [from, to] of Object.entries(REWRITES)) {
      if (body.includes(from)) unused.delete(from);
      body = body.replaceAll(from, to);
    }
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  return unused;
}
