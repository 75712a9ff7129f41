import { execFileSync } from 'node:child_process';
import sharp from 'sharp';

const poppler = (program: string, options: string, input: Uint8Array): Buffer =>
  execFileSync(program, options.split(' '), { input, maxBuffer: Infinity });

export const textOf = (pdf: Uint8Array): string =>
  String(poppler('pdftotext', '- -', pdf)).replace(/\s+/g, ' ');

/** Every colour on the page whose heading is "Plan", and on the first, as `#AACCEE`. */
export async function coloursOf(pdf: Uint8Array): Promise<Record<'first' | 'plan', Set<string>>> {
  async function onPage(number: number): Promise<Set<string>> {
    const png = poppler(
      'pdftoppm',
      `-png -r 50 -aa no -aaVector no -f ${number} -singlefile -`,
      pdf,
    );
    const hex = (await sharp(png).removeAlpha().raw().toBuffer()).toString('hex').toUpperCase();
    return new Set(hex.match(/.{6}/g)!.map((pixel) => `#${pixel}`));
  }
  const pages = String(poppler('pdftotext', '- -', pdf)).split('\f');
  const planNumber = pages.findIndex((text) => /^Plan$/m.test(text)) + 1;
  return { first: await onPage(1), plan: await onPage(planNumber) };
}
