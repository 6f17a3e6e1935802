import { buildPdfHtml } from '..';

function buildHtml(title: string, body: string): string {
  return buildPdfHtml({ title, body }, { paperSize: 'letter', hasCssMargins: true });
}

describe('buildPdfHtml', () => {
  it('escapes the title in the heading and the document title', () => {
    const html = buildHtml('<b>&"', 'Text');

    expect(html).toContain('<h1 dir="ltr">&lt;b&gt;&amp;&quot;</h1>');
    expect(html).toContain('<title>&lt;b&gt;&amp;&quot;</title>');
  });

  it('escapes markup and character references in the text', () => {
    expect(buildHtml('Essay', '<script>&amp; $&')).toContain(
      '<p dir="ltr">&lt;script&gt;&amp;amp; $&amp;</p>',
    );
  });

  it.each(['\n', '\r\n', '\r', '\u2029'])(
    'keeps paragraphs and blank lines separated by %j',
    (lineBreak) => {
      expect(buildHtml('Essay', ['One', '\tTwo', '', 'Three'].join(lineBreak))).toContain(
        '<p dir="ltr">One</p>\n<p dir="ltr">\tTwo</p>\n<br>\n<p dir="ltr">Three</p>',
      );
    },
  );

  it('sets the direction of each paragraph', () => {
    expect(buildHtml('Essay', 'مرحبا\nHello')).toContain(
      '<p dir="rtl">مرحبا</p>\n<p dir="ltr">Hello</p>',
    );
  });

  it('drops trailing blank lines', () => {
    expect(buildHtml('Essay', 'End\n\n \n')).toBe(buildHtml('Essay', 'End'));
  });
});
