export const LARGE_TEXT_PHONE = { viewport: { width: 320, height: 640 } };

/** Sets the browser's own text size to 200%. */
export async function enlargeText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}
