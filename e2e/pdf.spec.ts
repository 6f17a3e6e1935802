import { expect, test, type Page } from '@playwright/test';
import { PDFParse } from 'pdf-parse';

import { buildPdfHtml, PAPER_DIMENSIONS, type PaperSize, type PdfContent } from '../src/cards';

async function printToPdf(page: Page, content: PdfContent, paperSize: PaperSize = 'letter') {
  await page.setContent(buildPdfHtml(content, { paperSize, hasCssMargins: true }));
  const parser = new PDFParse({ data: await page.pdf({ preferCSSPageSize: true }) });
  const { pages } = await parser.getText();
  const { pages: pageDimensions } = await parser.getInfo({ parsePageInfo: true });
  await parser.destroy();
  return { pageTexts: pages.map(({ text }) => text), pageDimensions };
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test('a PDF holds the title and each paragraph, with markup as text', async ({ page }) => {
  const { pageTexts } = await printToPdf(page, {
    title: '<b>&"',
    body: 'Café <script>alert(1)</script>\n\nПривет &amp; goodbye',
  });

  expect(pageTexts).toEqual(['<b>&"\nCafé <script>alert(1)</script>\nПривет &amp; goodbye']);
});

test('a long PDF holds every word and has no blank page', async ({ page }) => {
  const paragraphs = Array.from(
    { length: 600 },
    (_, index) => `Paragraph ${index}. ${'The words run on and wrap. '.repeat(10)}`,
  );
  const body = paragraphs.join('\n\n') + '\n'.repeat(100);

  const { pageTexts } = await printToPdf(page, { title: 'Novel', body });

  expect(pageTexts.length).toBeGreaterThan(20);
  expect(pageTexts).not.toContain('');
  expect(removeWhitespace(pageTexts.join(''))).toBe(removeWhitespace(`Novel${body}`));
});

test('an unbroken word wraps instead of being clipped', async ({ page }) => {
  const title = 'W'.repeat(100);
  const body = 'x'.repeat(2000);

  const { pageTexts } = await printToPdf(page, { title, body });

  expect(removeWhitespace(pageTexts.join(''))).toBe(title + body);
  expect(
    await page.locator('body').evaluate((element) => element.scrollWidth - element.clientWidth),
  ).toBe(0);
});

for (const paperSize of ['letter', 'a4'] as const) {
  test(`a PDF on ${paperSize} paper has the size passed to the phone's printer`, async ({
    page,
  }) => {
    const { pageDimensions } = await printToPdf(page, { title: 'Essay', body: 'Text' }, paperSize);

    const { width, height } = PAPER_DIMENSIONS[paperSize];
    expect(pageDimensions).toMatchObject([
      { width: expect.closeTo(width, 0), height: expect.closeTo(height, 0) },
    ]);
  });
}

// These check the rendered page, because the PDF's text depends on the fonts that are installed.
for (const title of ['../a/b:c?', '👩‍👩‍👧🎉', '猫'.repeat(100), 'Two  spaces']) {
  test(`the heading is exactly ${JSON.stringify(title.slice(0, 12))}`, async ({ page }) => {
    await printToPdf(page, { title, body: 'Text' });

    expect(await page.getByRole('heading').innerText()).toBe(title);
  });
}

test('each paragraph has its own direction', async ({ page }) => {
  await printToPdf(page, { title: 'Essay', body: '«مرحبا بالعالم»\nHello\nשלום' });

  const directions = await page
    .locator('p')
    .evaluateAll((elements) => elements.map((element) => getComputedStyle(element).direction));
  expect(directions).toEqual(['rtl', 'ltr', 'rtl']);
});
