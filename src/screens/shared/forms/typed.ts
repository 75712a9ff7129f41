import * as z from 'zod';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { parseDay } from '@/i18n/parseDateTime';
import { parseMeasure, type Unit } from '@/i18n/parseDecimal';
import { controlTexts, numberTexts } from '@/i18n/texts';

type NumberRule = z.ZodNumber | z.ZodOptional<z.ZodNumber>;
type Problems = (typeof controlTexts.en)['problem'];
type Problem = (problems: Problems, language: Language) => string;

/** Fails a field of a form's schema with words of the caller's choosing. */
export function reject(context: z.RefinementCtx, problem: Problem, path?: string[]): never {
  context.addIssue({ code: 'custom', params: { problem }, path });
  return z.NEVER;
}

/** A record's rule for a number in `unit`, applied to what was typed. Blank is no value, never 0. */
export function typedNumber<Rule extends NumberRule>(
  rule: Rule,
  unit: Unit,
): z.ZodType<z.output<Rule>, string> {
  return z.string().transform((text, context) => {
    const { value, hasUnit } = parseMeasure(text, unit) ?? {};
    if (value === undefined && text.trim()) {
      return reject(context, (_, language) => numberTexts[language].notANumber(unit));
    }
    // Whoever types "2,00" without a unit is thinking of metres.
    const hasDecimals = hasUnit ? value! % 1 !== 0 : /[.,]/.test(text.normalize('NFKC'));
    if ((unit === 'cm' || unit === 'mm') && hasDecimals) {
      return reject(context, (_, language) => numberTexts[language].notWhole[unit]);
    }
    if (rule.safeParse(value).success) return value as z.output<Rule>;
    if (value === undefined) return reject(context, (t) => t.required);
    const { minValue, maxValue } = rule instanceof z.ZodOptional ? rule.unwrap() : rule;
    return reject(context, (t, language) =>
      t.outOfRange(formatNumber(minValue!, language), formatNumber(maxValue!, language)),
    );
  });
}

/** A record's rule for a text or a choice, applied without stray spaces. Blank is no value. */
export function typedText<Rule extends z.ZodType<string | undefined>>(
  rule: Rule,
): z.ZodType<z.output<Rule>, string> {
  const tidied = z.string().transform((text) => text.normalize('NFC').trim() || undefined);
  return tidied.pipe(rule as never);
}

/** A day that has come, however it is written. Blank is no day. */
export const typedDay: z.ZodType<string | undefined, string> = z
  .string()
  .transform((text, context) => {
    if (!text.trim()) return undefined;
    const day = parseDay(text, new Date().toISOString());
    return day.problem ? reject(context, (_, language) => day.problem[language]) : day.value;
  });

export function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const problems = controlTexts[language].problem;
  if (issue.code === 'custom') return (issue.params?.problem as Problem)(problems, language);
  if (issue.code === 'too_big') return problems.tooLong(Number(issue.maximum));
  return issue.code === 'invalid_value' ? problems.choose : problems.required;
}
